import { Illustration, Stack, type IllustrationName } from '../../common';

/** Centred in the height that the step leaves free. */
export function StepIllustration({ name }: { name: IllustrationName }) {
  return (
    <Stack justify="center" style={{ flexGrow: 1 }}>
      <Illustration name={name} />
    </Stack>
  );
}
