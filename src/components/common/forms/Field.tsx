import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';
import {
  textVariants,
  useTheme,
  type TextVariant,
  type Theme,
} from '../../../theme';
import { Icon } from '../artwork/Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Row, Stack } from '../layout/Stack';
import { getMaxTextScale, getTextStyle, Text } from '../text/Text';

export interface FieldProps {
  label: string;
  error?: string | null;
  /** Shown under the control while there is no error. */
  hint?: string;
}

/** The frame shared by every text-like control. */
export function getControlStyle(
  { colors, radii, sizes }: Theme,
  { isFocused = false, hasError = false }
): ViewStyle {
  const focusColor = isFocused ? colors.accent : colors.border;
  const borderColor = hasError ? colors.danger : focusColor;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.button,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor,
    boxShadow: isFocused ? `0 0 0 1px ${borderColor}` : undefined,
    backgroundColor: colors.surface,
  };
}

export function getInputStyle(theme: Theme, variant: TextVariant): TextStyle {
  // A line height pushes the text of an iOS input off centre.
  const { color, fontFamily, fontSize } = getTextStyle(theme, variant);
  return {
    color,
    fontFamily,
    fontSize,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    // The frame shows the focus, so the browser's own outline is removed.
    outlineStyle: 'solid',
    outlineWidth: 0,
  };
}

export function FieldError({ message }: { message?: string | null }) {
  const theme = useTheme();
  const scale = Math.min(
    theme.totalTextScale,
    getMaxTextScale(theme, 'bodySmall')
  );
  const lineHeight = textVariants.bodySmall.lineHeight * scale;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" gap={6} align="flex-start">
      <Stack justify="center" style={{ height: lineHeight }}>
        <Icon
          icon={CircleAlert}
          size={theme.isLargeText ? 20 : 16}
          color="danger"
        />
      </Stack>
      <Text variant="bodySmall" color="danger">
        {message}
      </Text>
    </Row>
  );
}

export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap={8}>
      <Text variant="bodySmall" weight="medium" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
