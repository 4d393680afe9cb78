import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { Notice } from '../../common';
import { getLoanStage } from '../utils/loanStage';

interface LoanStageNoticeProps {
  loan: Schemas['Loan'];
}

const STAGE_TONES = {
  awaitingHandover: 'info',
  sending: 'info',
  openBill: 'info',
  overdue: 'warning',
  closed: 'success',
  cancelled: 'info',
} as const;

/** Explains every stage but ordinary repayment. */
export function LoanStageNotice({ loan }: LoanStageNoticeProps) {
  const { t } = useTranslation();
  const stage = getLoanStage(loan);
  if (stage === 'repaying') {
    return null;
  }
  return (
    <Notice
      tone={STAGE_TONES[stage]}
      title={t(`loans.notices.${stage}.title`, {
        amount: formatPeso(loan.amountDue),
      })}
      message={t(`loans.notices.${stage}.message`)}
    />
  );
}
