import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import { formatRate } from '../../../utils';
import { Badge, Stack, Text, useIsNarrowWindow } from '../../common';

interface RateBadgeProps {
  monthlyRate: string;
}

export function RateBadge({ monthlyRate }: RateBadgeProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const rate = formatRate(monthlyRate);
  if (new Decimal(monthlyRate).isZero()) {
    return <Badge tone="success" label={rate} />;
  }

  const content = (
    <>
      <Badge tone="accent" label={t('shop.fromRate', { rate })} />
      <Text variant="caption" color="textSecondary">
        {t('shop.ratePeriod')}
      </Text>
    </>
  );
  // Beside ListRow's title, two lines leave more width for the store's name.
  // At large text and in a narrow window, ListRow puts `content` under the title.
  return isLargeText || isNarrow ? (
    content
  ) : (
    <Stack gap={2} align="center">
      {content}
    </Stack>
  );
}
