import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import {
  Amount,
  Card,
  DetailRow,
  Divider,
  IconButton,
  Row,
  Skeleton,
  SkeletonBlock,
  Stack,
  Text,
} from '../../common';

interface DaySummaryProps {
  daysAgo: number;
  summary: Schemas['SalesSummary'] | undefined;
  isLoading: boolean;
  onChangeDay: (daysAgo: number) => void;
}

export function DaySummary({
  daysAgo,
  summary,
  isLoading,
  onChangeDay,
}: DaySummaryProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const describeDay = () => {
    if (daysAgo === 0) {
      return t('checkout.sales.today');
    }
    return summary
      ? formatDate(summary.date)
      : t('checkout.sales.daysAgo', { count: daysAgo });
  };
  return (
    <Card gap={8}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('checkout.sales.previousDay')}
          onPress={() => onChangeDay(daysAgo + 1)}
        />
        <Text variant="bodyStrong" align="center" style={{ flex: 1 }}>
          {describeDay()}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('checkout.sales.nextDay')}
          isDisabled={daysAgo === 0}
          onPress={() => onChangeDay(daysAgo - 1)}
        />
      </Row>
      {isLoading && (
        <Skeleton>
          <Stack align="center" gap={16} style={{ paddingVertical: 12 }}>
            <SkeletonBlock width="60%" height={40} radius={12} />
            <SkeletonBlock width="35%" />
            <Divider />
            <SkeletonBlock />
            <SkeletonBlock />
          </Stack>
        </Skeleton>
      )}
      {summary && (
        <>
          <Stack gap={0} style={{ paddingBottom: 8 }}>
            <Amount value={summary.totalPrice} />
            <Text variant="bodySmall" color="textSecondary" align="center">
              {t('checkout.sales.saleCount', { count: summary.saleCount })}
            </Text>
          </Stack>
          <Divider />
          <Stack gap={0}>
            <DetailRow
              label={t('checkout.sales.collected')}
              value={formatPeso(summary.totalCollected)}
            />
            <DetailRow
              label={t('checkout.sale.gaanSends')}
              value={formatPeso(summary.totalNetProceeds)}
            />
          </Stack>
        </>
      )}
    </Card>
  );
}
