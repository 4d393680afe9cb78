import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { Notice, ResultView, type QrCodeHandle } from '../../common';
import { useLoanQuery, useLoanTitle } from '../../loans';
import { PendingView } from './PendingView';
import { ReceiptView } from './ReceiptView';

interface PaymentBodyProps {
  payment: Schemas['Payment'];
  isNew: boolean;
  qrCodeRef: Ref<QrCodeHandle>;
}

type LoanReceiptProps = Omit<Parameters<typeof ReceiptView>[0], 'subject'> & {
  loanId: string;
};

export function PaymentBody({ payment, isNew, qrCodeRef }: PaymentBodyProps) {
  const { t } = useTranslation();
  const { receipt, loanId, failureReason, methodName: name } = payment;
  // Reopening an old receipt is no occasion for confetti.
  const [hasConfetti] = useState(isNew || !receipt);

  if (receipt) {
    const receiptProps = { payment, receipt, hasConfetti };
    return loanId ? (
      <LoanReceipt {...receiptProps} loanId={loanId} />
    ) : (
      <ReceiptView {...receiptProps} subject={t('payment.groups.wallet')} />
    );
  }
  if (failureReason) {
    return (
      <ResultView
        status="failure"
        title={t(`payment.failure.${failureReason}.title`)}
        amount={payment.amount}
        message={t(`payment.failure.${failureReason}.message`, { name })}
      >
        <Notice
          tone="warning"
          title={t('payment.failure.adviceTitle')}
          message={t('payment.failure.adviceMessage')}
        />
      </ResultView>
    );
  }
  return <PendingView payment={payment} qrCodeRef={qrCodeRef} />;
}

function LoanReceipt({ loanId, ...receiptProps }: LoanReceiptProps) {
  const { data: loan } = useLoanQuery(loanId);
  const getLoanTitle = useLoanTitle();
  return <ReceiptView {...receiptProps} subject={loan && getLoanTitle(loan)} />;
}
