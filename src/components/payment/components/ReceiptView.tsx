import { useNavigation } from '@react-navigation/native';
import Decimal from 'decimal.js';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useSharing } from '../../../hooks';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import {
  Button,
  ListCard,
  ListRow,
  Notice,
  ResultView,
  SectionHeader,
} from '../../common';
import {
  formatReceiptNumber,
  useReceiptRows,
  type DetailRowData,
} from '../hooks/useReceiptRows';
import { DetailCard } from './DetailCard';

interface ReceiptViewProps {
  payment: Schemas['Payment'];
  receipt: Schemas['PaymentReceipt'];
  /** What was paid: the loan's title, or the wallet. */
  subject: string | undefined;
  hasConfetti: boolean;
}

function convertToCells(rows: DetailRowData[]): string[][] {
  return rows.map(({ label, value }) => [label, value]);
}

export function ReceiptView({
  payment,
  receipt,
  subject,
  hasConfetti,
}: ReceiptViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareDocument } = useSharing();
  const { buildBreakdownRows, buildReceiptRows } = useReceiptRows();
  const { amountPaid, breakdown, providerRef } = receipt;
  const { loanId } = payment;
  const receiptRows = buildReceiptRows(payment, receipt);
  const breakdownRows = breakdown ? buildBreakdownRows(breakdown) : [];
  const loanOutcome = breakdown?.isLoanClosed ? 'closed' : 'paid';

  function handleShare() {
    const rows = [
      [t('payment.receipt.amount'), formatPeso(amountPaid)],
      ...convertToCells(receiptRows),
    ];
    if (providerRef) {
      rows.push([t('payment.receipt.providerRef'), providerRef]);
    }
    shareDocument(`gaan-receipt-${formatReceiptNumber(receipt)}`, {
      title: t('payment.receipt.documentTitle'),
      paragraphs: subject ? [subject] : [],
      sections: [{ rows }, { rows: convertToCells(breakdownRows) }],
    });
  }

  return (
    <ResultView
      status="success"
      title={t(`payment.receipt.titles.${breakdown ? loanOutcome : 'cashIn'}`)}
      amount={amountPaid}
      message={loanId ? undefined : subject}
      hasConfetti={hasConfetti}
    >
      {!new Decimal(amountPaid).eq(payment.amount) && (
        <Notice
          message={t('payment.receipt.amountDiffers', {
            amount: formatPeso(payment.amount),
          })}
        />
      )}
      {loanId && (
        <ListCard>
          <ListRow
            icon={ReceiptText}
            title={subject ?? t('loans.detail.title')}
            subtitle={t('payment.seeLoan')}
            onPress={() =>
              navigation.navigate('Loan', { loanId }, { pop: true })
            }
          />
        </ListCard>
      )}
      <DetailCard rows={receiptRows} />
      {breakdown && (
        <>
          <SectionHeader title={t('payment.breakdown.receiptTitle')} />
          <DetailCard rows={breakdownRows} />
        </>
      )}
      <Button
        variant="tonal"
        icon={Share}
        label={t('payment.receipt.share')}
        onPress={handleShare}
      />
    </ResultView>
  );
}
