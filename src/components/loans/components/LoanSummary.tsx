import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatRate } from '../../../utils';
import {
  Amount,
  Card,
  Row,
  SegmentedProgress,
  Stack,
  Text,
} from '../../common';
import { countPaidInstallments } from '../utils/loanStage';

interface LoanSummaryProps {
  loan: Schemas['Loan'];
}

const SEGMENT_TONES = {
  paid: 'success',
  due: 'warning',
  overdue: 'danger',
  upcoming: null,
} as const;

export function LoanSummary({ loan }: LoanSummaryProps) {
  const { t } = useTranslation();
  const isClosed = loan.status === 'closed';
  const paidLabel = t('loans.paidCount', {
    paidCount: countPaidInstallments(loan),
    termMonths: loan.termMonths,
  });
  const rateLabel = t('loans.detail.monthlyRate', {
    rate: formatRate(loan.monthlyRate),
  });

  return (
    <Card>
      <Stack gap={0}>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {isClosed ? t('loans.totalPaid') : t('loans.leftToPay')}
        </Text>
        <Amount value={isClosed ? loan.totalPaid : loan.totalUnpaid} />
      </Stack>
      {loan.product !== 'credit' && loan.status !== 'cancelled' && (
        <Stack gap={8}>
          <SegmentedProgress
            segments={loan.installments.map(
              ({ status }) => SEGMENT_TONES[status]
            )}
            label={paidLabel}
          />
          <Row justify="space-between" gap={4} isWrapping>
            <Text variant="caption" color="textSecondary">
              {paidLabel}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              style={{ flexShrink: 1 }}
            >
              {loan.storeName ?? rateLabel}
            </Text>
          </Row>
        </Stack>
      )}
    </Card>
  );
}
