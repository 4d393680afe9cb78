import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { calculateRatio, formatPeso, useDateFormatter } from '../../../utils';
import {
  Amount,
  Badge,
  Card,
  FinanceTerm,
  ProgressBar,
  Stack,
  Text,
} from '../../common';
import { useBillStatus } from '../hooks/useBillStatus';

export function BillCard({ bill }: { bill: Schemas['Loan'] }) {
  const { t } = useTranslation();
  const month = useDateFormatter().formatMonth(
    bill.billMonth ?? bill.businessDate
  );
  const status = useBillStatus(bill);
  const total = bill.installments[0]?.amountDue ?? bill.principal;
  const progress = t('scan.bill.progress', {
    paid: formatPeso(bill.totalPaid),
    total: formatPeso(total),
  });
  return (
    <Card padding={20}>
      <Stack gap={4} align="center">
        <Text variant="label" align="center">
          {t('scan.bill.month', { month })}
        </Text>
        <FinanceTerm term="creditLine" label={t('scan.bill.leftToPay')} />
        <Amount value={bill.totalUnpaid} />
        <Badge {...status} />
      </Stack>
      {bill.status !== 'cancelled' && new Decimal(bill.totalPaid).gt(0) && (
        <Stack gap={8}>
          <ProgressBar
            ratio={calculateRatio(bill.totalPaid, total)}
            label={progress}
          />
          <Text variant="bodySmall" color="textSecondary" align="center">
            {progress}
          </Text>
        </Stack>
      )}
    </Card>
  );
}
