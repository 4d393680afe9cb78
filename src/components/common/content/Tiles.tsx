import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { getToneColorName, useTheme, type Tone } from '../../../theme';
import { Icon, type IconComponent } from '../artwork/Icon';
import { Touchable } from '../buttons/Touchable';
import { Card } from '../layout/Card';
import { Row, useRowFlex } from '../layout/Stack';
import { FinanceTerm, type FinanceTermName } from '../text/FinanceTerm';
import { Text } from '../text/Text';

interface StatTileProps {
  label: string;
  value: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Makes the label explain itself. Ignored with `onPress`: controls cannot nest. */
  term?: FinanceTermName;
  onPress?: () => void;
}

interface ActionTileProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDisabled?: boolean;
}

/** The mean width of a character of a peso figure in the heading variant. */
const CHARACTER_WIDTH = 10.5;
/** The screen margins, the gap and the padding of two tiles abreast. */
const TILE_PAIR_INSET = 116;

/** Lays tiles out at equal size, and one per line at large text. */
export function TileRow({ children }: { children: ReactNode }) {
  return (
    <Row align="stretch" stacksOnLargeText>
      {children}
    </Row>
  );
}

export function StatTile({
  label,
  value,
  icon,
  tone = 'neutral',
  term,
  onPress,
}: StatTileProps) {
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const isCramped =
    !isLargeText &&
    value.length * CHARACTER_WIDTH > (width - TILE_PAIR_INSET) / 2;
  return (
    <Card flex={1} gap={4} justify="space-between" onPress={onPress}>
      <Row gap={6}>
        {icon && <Icon icon={icon} size={16} color={getToneColorName(tone)} />}
        {term && !onPress ? (
          <FinanceTerm term={term} label={label} />
        ) : (
          <Text variant="bodySmall" color="textSecondary">
            {label}
          </Text>
        )}
      </Row>
      <Text variant={isCramped ? 'label' : 'heading'}>{value}</Text>
    </Card>
  );
}

export function ActionTile({
  label,
  icon,
  onPress,
  isDisabled = false,
}: ActionTileProps) {
  const { colors, isLargeText, radii } = useTheme();
  const flexStyle = useRowFlex(1);
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        flexStyle,
        {
          flexDirection: isLargeText ? 'row' : 'column',
          alignItems: 'center',
          gap: isLargeText ? 12 : 4,
          paddingHorizontal: isLargeText ? 16 : 4,
          paddingVertical: 12,
          borderRadius: radii.card,
          backgroundColor: colors.surface,
        },
      ]}
    >
      <Icon icon={icon} size={24} color={isDisabled ? 'outline' : 'accent'} />
      <Text
        variant="label"
        align="center"
        color={isDisabled ? 'textSecondary' : 'text'}
      >
        {label}
      </Text>
    </Touchable>
  );
}
