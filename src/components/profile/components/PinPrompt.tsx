import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {
  IconTile,
  PinPad,
  Stack,
  Text,
  useAnnouncement,
  useHasLimitedHeight,
  type PinPadProps,
} from '../../common';

interface PinPromptProps extends PinPadProps {
  title: string;
  message: string;
}

/** A full-screen PIN pad, with the keys at the bottom where the thumb is. */
export function PinPrompt({ title, message, ...padProps }: PinPromptProps) {
  const hasIcon = !useHasLimitedHeight();
  useAnnouncement(title);
  return (
    <Stack style={{ flexGrow: 1 }}>
      <Stack align="center" justify="center" gap={8} style={{ flexGrow: 1 }}>
        {hasIcon && <IconTile icon={LockKeyhole} size={52} />}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      <PinPad {...padProps} />
    </Stack>
  );
}
