import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { updateDeviceState, useDeviceState } from '../../device/deviceStore';
import { Section } from '../controls';
import { devApi } from '../devApi';

interface SampleCode {
  id: string;
  label: string;
  payload: string;
}

function CodeButtons({ path }: { path: string }) {
  const { data } = useQuery({
    queryKey: [path],
    queryFn: () => devApi.get<{ items: SampleCode[] }>(path),
  });
  return (
    <div className="row">
      {data?.items.map(({ id, label, payload }) => (
        <button
          key={id}
          onClick={() => updateDeviceState({ qrPayload: payload })}
        >
          {label}
        </button>
      ))}
    </div>
  );
}

export function QrSection() {
  const [payload, setPayload] = useState('');
  const { qrPayload } = useDeviceState();
  return (
    <Section title="QR code">
      <CodeButtons path="/dev/qr-codes" />
      <CodeButtons path="/dev/store-codes" />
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
