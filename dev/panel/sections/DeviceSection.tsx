import { DeviceSelect, Section } from '../controls';

const ANSWERS = ['granted', 'denied', 'blocked', 'unavailable'] as const;

export function DeviceSection({ onRestart }: { onRestart(): void }) {
  const handleReinstall = () => {
    localStorage.clear();
    location.reload();
  };
  return (
    <Section title="Device">
      <DeviceSelect
        label="Network"
        name="network"
        options={['online', 'airplane', 'server-down', 'slow', 'no-response']}
      />
      <DeviceSelect label="Rooted" name="isRooted" options={[false, true]} />
      <DeviceSelect
        label="Camera permission"
        name="cameraPermission"
        options={ANSWERS}
      />
      <DeviceSelect
        label="Location permission"
        name="locationPermission"
        options={ANSWERS}
      />
      <DeviceSelect
        label="Notification permission"
        name="notificationsPermission"
        options={ANSWERS}
      />
      <DeviceSelect
        label="Location"
        name="location"
        options={['manila', 'abroad', 'no-fix']}
      />
      <DeviceSelect
        label="Biometric sensor"
        name="biometry"
        options={['fingerprint', 'face', 'none']}
      />
      <DeviceSelect
        label="Biometric matches"
        name="isBiometricAccepted"
        options={[true, false]}
      />
      <DeviceSelect label="Text scale" name="textScale" options={[1, 1.5, 2]} />
      <div className="buttons">
        <button onClick={onRestart}>Restart the app</button>
        <button onClick={handleReinstall}>Reinstall the app</button>
      </div>
    </Section>
  );
}
