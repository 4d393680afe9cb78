import { useTheme } from '../../../theme';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

export interface SliderLabelsProps {
  minLabel?: string;
  /** The current value. At large text it replaces the other two. */
  centerLabel?: string;
  maxLabel?: string;
}

export function SliderLabels({
  minLabel,
  centerLabel,
  maxLabel,
}: SliderLabelsProps) {
  const { isLargeText } = useTheme();
  const center = !!centerLabel && (
    <Text variant="caption" weight="medium" align="center">
      {centerLabel}
    </Text>
  );
  if ((center && isLargeText) || (!minLabel && !maxLabel)) {
    return center;
  }
  return (
    <Row justify="space-between" align="flex-start" gap={8}>
      <Text variant="caption" color="textSecondary">
        {minLabel}
      </Text>
      {center}
      <Text variant="caption" color="textSecondary" align="right">
        {maxLabel}
      </Text>
    </Row>
  );
}
