import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { useDateFormatter } from '../../../utils';
import { ResultView, Timeline } from '../../common';
import { NextPaymentCard } from '../../quote';

interface DisbursementStatusProps {
  loanId: string;
  disbursement: Schemas['Disbursement'];
}

const APPEARANCES = {
  sending: { result: 'pending', step: 'current' },
  sent: { result: 'success', step: 'done' },
  failed: { result: 'failure', step: 'failed' },
} as const;

export function DisbursementStatus({
  loanId,
  disbursement,
}: DisbursementStatusProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  const { status, completedAt } = disbursement;
  const accountNumber = disbursement.accountNumberMasked.replaceAll(
    ' ',
    '\u00a0'
  );
  const account = `${disbursement.institution} ${accountNumber}`;
  const arrival = t(
    disbursement.isInstant
      ? 'cash.arrival.instant'
      : 'cash.arrival.nextBankingDay'
  );
  return (
    <ResultView
      status={APPEARANCES[status].result}
      title={t(`cash.${status}.title`)}
      message={t(`cash.${status}.message`)}
      amount={status === 'failed' ? undefined : disbursement.amount}
      hasConfetti={status === 'sent'}
    >
      <Timeline
        steps={[
          {
            status: 'done',
            title: t('cash.accepted'),
            detail: formatShortDateTime(disbursement.createdAt),
          },
          {
            status: APPEARANCES[status].step,
            title: t(`cash.${status}.step`, { account }),
            detail: completedAt ? formatShortDateTime(completedAt) : arrival,
          },
        ]}
      />
      {status === 'sent' && <NextPaymentCard loanId={loanId} />}
    </ResultView>
  );
}
