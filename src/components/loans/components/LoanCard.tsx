import Decimal from 'decimal.js';
import Banknote from 'lucide-react-native/icons/banknote';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { calculateRatio, formatPeso, useDateFormatter } from '../../../utils';
import {
  Badge,
  Card,
  getCategoryIcon,
  ListRow,
  ProgressBar,
  Row,
  Text,
} from '../../common';
import { useDueLabel } from '../hooks/useDueLabel';
import { useLoanTitle } from '../hooks/useLoanTitle';
import { countPaidInstallments, getLoanStage } from '../utils/loanStage';

interface LoanCardProps {
  loan: Schemas['Loan'];
  onPress(): void;
}

const PRODUCT_ICONS = {
  cash: { icon: Banknote, tone: 'success' },
  credit: { icon: ScanLine, tone: 'accent' },
} as const;

const STAGE_TONES = {
  awaitingHandover: 'accent',
  sending: 'accent',
  openBill: 'accent',
  closed: 'success',
  cancelled: 'neutral',
} as const;

export function LoanCard({ loan, onPress }: LoanCardProps) {
  const { t } = useTranslation();
  const { formatInstantDate, formatShortDate } = useDateFormatter();
  const getDueLabel = useDueLabel();
  const title = useLoanTitle()(loan);
  const stage = getLoanStage(loan);
  const { nextDueDate, businessDate, totalPaid, totalUnpaid } = loan;

  const badge =
    stage === 'repaying' || stage === 'overdue'
      ? getDueLabel(nextDueDate ?? businessDate, businessDate)
      : { label: t(`loans.stages.${stage}`), tone: STAGE_TONES[stage] };
  const paidLabel = t('loans.paidCount', {
    paidCount: countPaidInstallments(loan),
    termMonths: loan.termMonths,
  });

  function getSubtitle() {
    if (loan.endedAt) {
      return formatInstantDate(loan.endedAt);
    }
    return loan.product === 'credit' ? t('loans.list.noInterest') : paidLabel;
  }

  function getFigure(): [label: string, amount: string] {
    if (nextDueDate) {
      const date = formatShortDate(nextDueDate);
      return [
        stage === 'overdue'
          ? t('loans.list.wasDue', { date })
          : t('loans.list.next', { date }),
        loan.amountDue,
      ];
    }
    return stage === 'closed'
      ? [t('loans.totalPaid'), totalPaid]
      : [t('loans.leftToPay'), totalUnpaid];
  }
  const [figureLabel, figureAmount] = getFigure();

  return (
    <Card gap={0} onPress={onPress} style={{ paddingVertical: 5 }}>
      <ListRow
        {...(loan.product === 'installment'
          ? getCategoryIcon(loan.storeCategory)
          : PRODUCT_ICONS[loan.product])}
        title={title}
        subtitle={getSubtitle()}
        trailing={<Badge {...badge} />}
      />
      {stage !== 'cancelled' && (
        <>
          <ProgressBar
            ratio={calculateRatio(
              totalPaid,
              Decimal.sum(totalPaid, totalUnpaid)
            )}
            tone={stage === 'closed' ? 'success' : 'accent'}
            label={paidLabel}
          />
          <Row
            justify="space-between"
            gap={4}
            isWrapping
            style={{ paddingVertical: 11 }}
          >
            <Text variant="bodySmall" color="textSecondary">
              {figureLabel}
            </Text>
            <Text variant="bodyStrong" isTabular>
              {formatPeso(figureAmount)}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}
