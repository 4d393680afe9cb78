import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme, type ColorName, type Tone } from '../../../theme';
import { Icon, IconTile, type IconComponent } from '../artwork/Icon';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'accessibilityLabel' | 'testID'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Drawn on a tile tinted with `tone`. Left out at large text, and beside `value` in a narrow window. */
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the tile, such as a StatusIcon or an Avatar. */
  leading?: ReactNode;
  /** A figure at the right edge. */
  value?: string;
  valueColor?: ColorName;
  /** Before `value`, such as a Badge. Both move under the title at large text. */
  trailing?: ReactNode;
  /** Moves `trailing` and `value` under the title at any size. */
  stacksDetails?: boolean;
  /** Always at the right edge. Defaults to a chevron on a plain pressable row. */
  accessory?: ReactNode;
  /** A lighter, shorter row, for schedules and timelines. */
  isCompact?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  tone,
  leading,
  value,
  valueColor,
  trailing,
  stacksDetails = false,
  accessory,
  isCompact = false,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const { isLargeText } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const isStacked =
    stacksDetails || isLargeText || (isNarrow && !!icon && !!trailing);
  const hasTile = !isLargeText && !(isNarrow && value !== undefined);
  const details = (!!trailing || value !== undefined) && (
    <Row
      gap={8}
      isWrapping
      justify={isStacked ? 'flex-start' : 'flex-end'}
      style={isStacked ? { marginTop: 4 } : { maxWidth: '62%' }}
    >
      {trailing}
      {value !== undefined && (
        <Text variant="bodyStrong" color={valueColor} isTabular>
          {value}
        </Text>
      )}
    </Row>
  );
  const hasChevron =
    onPress !== undefined && !details && accessory === undefined;

  const content = (
    <>
      {leading ??
        (icon && hasTile && (
          <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
        ))}
      <Stack flex={1} gap={0}>
        <Text
          weight={isCompact ? 'medium' : 'semibold'}
          color={isDisabled ? 'textSecondary' : titleColor}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant={isCompact ? 'caption' : 'bodySmall'}
            color={subtitleColor}
          >
            {subtitle}
          </Text>
        )}
        {isStacked && details}
      </Stack>
      {!isStacked && details}
      {hasChevron ? (
        <Icon icon={ChevronRight} color="textSecondary" />
      ) : (
        accessory
      )}
    </>
  );

  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={ROW_STYLE}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={accessibilityProps.testID} style={ROW_STYLE}>
      {content}
    </View>
  );
}

const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: 48,
  paddingVertical: 11,
};
