import {
  Illustration,
  Stack,
  useHasLimitedHeight,
  type IllustrationName,
} from '../../common';

/** Centred in the height that the step leaves free. */
export function StepIllustration({ name }: { name: IllustrationName }) {
  const isCompact = useHasLimitedHeight();
  return (
    <Stack justify="center" style={{ flexGrow: 1 }}>
      <Illustration name={name} width={isCompact ? 110 : undefined} />
    </Stack>
  );
}
