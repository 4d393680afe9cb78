import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../theme';
import { formatRate } from '../../../utils';
import { Badge, ListRow, Stack, Text, type ListRowProps } from '../../common';

interface RateRowProps extends ListRowProps {
  /** Absent for a store with no current deal. */
  monthlyRate?: string | null;
}

/** In a narrower window, a rate beside the title makes most store names wrap. */
const MIN_SIDE_BY_SIDE_WIDTH = 390;

export function RateRow({ monthlyRate, ...rowProps }: RateRowProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  if (!monthlyRate) {
    return <ListRow {...rowProps} />;
  }
  const rate = formatRate(monthlyRate);
  if (new Decimal(monthlyRate).isZero()) {
    const badge = <Badge tone="success" label={rate} />;
    return <ListRow {...rowProps} trailing={badge} />;
  }

  const isStacked = isLargeText || width < MIN_SIDE_BY_SIDE_WIDTH;
  const content = (
    <>
      <Badge tone="accent" label={t('shop.fromRate', { rate })} />
      <Text variant="caption" color="textSecondary">
        {t('shop.ratePeriod')}
      </Text>
    </>
  );
  return (
    <ListRow
      {...rowProps}
      stacksDetails={isStacked}
      trailing={
        isStacked ? (
          content
        ) : (
          <Stack gap={2} align="center">
            {content}
          </Stack>
        )
      }
    />
  );
}
