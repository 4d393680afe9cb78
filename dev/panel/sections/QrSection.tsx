import { useState } from 'react';
import { updateDeviceState, useDeviceState } from '../../device/deviceStore';
import { Section } from '../controls';

export function QrSection() {
  const [payload, setPayload] = useState('');
  const { qrPayload } = useDeviceState();
  return (
    <Section title="QR code">
      <div className="row">
        <input
          aria-label="QR payload"
          placeholder="Paste a payload"
          value={payload}
          onChange={({ target }) => setPayload(target.value)}
        />
        <button
          disabled={payload === ''}
          onClick={() => updateDeviceState({ qrPayload: payload })}
        >
          Show to the camera
        </button>
      </div>
      {qrPayload !== null && <p>A code is waiting for the app's scanner.</p>}
    </Section>
  );
}
