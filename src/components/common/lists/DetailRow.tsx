import { memo } from 'react';
import styled from 'styled-components/native';
import { useTheme, type ColorName, type Tone } from '../../../theme';
import { Row } from '../layout/Stack';
import { FinanceTerm, type FinanceTermName } from '../text/FinanceTerm';
import { Text } from '../text/Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Makes the label open that term's explanation. */
  term?: FinanceTermName;
  /** A legend dot that matches a BreakdownBar segment. */
  dotTone?: Tone;
  /** The emphasised line. As the last one, it needs a Divider above it. */
  isTotal?: boolean;
}

export const DetailRow = memo(function DetailRow({
  label,
  value,
  valueColor,
  term,
  dotTone,
  isTotal = false,
}: DetailRowProps) {
  const { isLargeText } = useTheme();
  const labelProps = isTotal
    ? ({ variant: 'bodyStrong', color: 'text' } as const)
    : ({ variant: 'bodySmall', color: 'textSecondary' } as const);

  return (
    <Row
      stacksOnLargeText
      gap={isLargeText ? 0 : 12}
      style={{ paddingVertical: 9 }}
    >
      <Row gap={6} flex={isLargeText ? undefined : 1}>
        {dotTone && <LegendDot $tone={dotTone} />}
        {term ? (
          <FinanceTerm term={term} label={label} {...labelProps} />
        ) : (
          <Text {...labelProps}>{label}</Text>
        )}
      </Row>
      <Text
        variant={isTotal ? 'bodyStrong' : 'label'}
        color={valueColor}
        align={isLargeText ? 'left' : 'right'}
        isTabular={value.includes('₱')}
        style={!isLargeText && { flexShrink: 0, maxWidth: '60%' }}
      >
        {value}
      </Text>
    </Row>
  );
});

const LegendDot = styled.View<{ $tone: Tone }>`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].fill};
`;
