import { DeviceSelect, Section } from '../controls';

const PHOTOS = ['portrait', 'no-face', 'id-card'] as const;

export function PhotosSection() {
  return (
    <Section title="Photos">
      <DeviceSelect
        label="Front camera"
        name="frontCameraPhoto"
        options={PHOTOS}
      />
      <DeviceSelect
        label="Back camera"
        name="backCameraPhoto"
        options={PHOTOS}
      />
      <DeviceSelect
        label="Photo picker"
        name="pickedPhoto"
        options={[...PHOTOS, 'cancel']}
      />
    </Section>
  );
}
