import { ActivityIndicator, View } from 'react-native';
import { useTheme, type ColorName, type Theme } from '../../../theme';
import { Icon, type IconComponent } from '../artwork/Icon';
import { Stack, useRowFlex } from '../layout/Stack';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'ghost' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and shows the reason above it. */
  disabledReason?: string | null;
  /** The button's share of a Row, which should set `stacksOnLargeText`. */
  flex?: number;
  accessibilityLabel?: string;
  testID?: string;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant | 'disabled'
) {
  const colorsByVariant = {
    primary: [colors.accent, 'onAccent'],
    secondary: [colors.surfaceRaised, 'text'],
    tonal: [tones.accent.background, 'accent'],
    ghost: [colors.transparent, 'accent'],
    danger: [tones.danger.background, 'danger'],
    disabled: [tones.neutral.background, 'textSecondary'],
  } satisfies Record<string, [string, ColorName]>;
  return colorsByVariant[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  flex,
  accessibilityLabel,
  testID,
}: ButtonProps) {
  const theme = useTheme();
  const flexStyle = useRowFlex(flex);
  const isSmall = size === 'small';
  const isUnavailable = isDisabled || !!disabledReason;
  const [backgroundColor, color] = getButtonColors(
    theme,
    isUnavailable && !isLoading ? 'disabled' : variant
  );

  return (
    <Stack gap={8} justify="flex-end" style={[flexStyle, { maxWidth: '100%' }]}>
      {!!disabledReason && (
        <Text
          variant="bodySmall"
          color="warning"
          weight="medium"
          align="center"
        >
          {disabledReason}
        </Text>
      )}
      <Touchable
        testID={testID}
        accessibilityLabel={accessibilityLabel}
        accessibilityHint={disabledReason ?? undefined}
        aria-busy={isLoading}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 8,
          minHeight: isSmall ? theme.sizes.touchTarget : theme.sizes.button,
          minWidth: 64,
          paddingHorizontal: isSmall ? 14 : 16,
          paddingVertical: 6,
          borderRadius: theme.radii.control,
          backgroundColor,
        }}
      >
        {isLoading ? (
          <View aria-hidden>
            <ActivityIndicator color={theme.colors[color]} />
          </View>
        ) : (
          icon && <Icon icon={icon} size={isSmall ? 18 : 20} color={color} />
        )}
        <Text
          variant={isSmall ? 'label' : 'bodyStrong'}
          color={color}
          align="center"
        >
          {label}
        </Text>
      </Touchable>
    </Stack>
  );
}
