import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { useDateFormatter } from '../../../utils';
import { FinanceTerm, Notice, ResultView, Stack, Timeline } from '../../common';

interface DecisionProps {
  result: Schemas['KycResult'];
}

export function Decision({ result }: DecisionProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  const { status, creditLimit, rejectionNote, submittedAt } = result;
  const reasons = result.reasons.map((reason) =>
    t(`onboarding.reasons.${reason}`)
  );

  if (creditLimit !== null) {
    return (
      <ResultView
        status="success"
        illustration="approved"
        hasConfetti
        title={t('onboarding.result.approved.title')}
        amount={creditLimit}
        message={t('onboarding.result.approved.message')}
      >
        <Stack align="center">
          <FinanceTerm
            term="creditLimit"
            label={t('onboarding.result.approved.explain')}
          />
        </Stack>
      </ResultView>
    );
  }
  if (status === 'rejected') {
    return (
      <ResultView
        status="failure"
        illustration="notEligible"
        title={t('onboarding.result.rejected.title')}
        message={t('onboarding.result.rejected.message')}
      >
        {rejectionNote === null ? (
          reasons.map((reason) => (
            <Notice key={reason} tone="warning" message={reason} />
          ))
        ) : (
          <Notice
            tone="warning"
            title={t('onboarding.result.rejected.note')}
            message={rejectionNote}
          />
        )}
      </ResultView>
    );
  }
  return (
    <ResultView
      status="pending"
      illustration="review"
      title={t('onboarding.result.review.title')}
      message={t('onboarding.result.review.message')}
    >
      <Timeline
        steps={[
          {
            status: 'done',
            title: t('onboarding.result.review.sent'),
            detail: formatShortDateTime(submittedAt),
          },
          {
            status: 'current',
            title: t('onboarding.result.review.checking'),
            detail: reasons.join(' '),
          },
          { status: 'upcoming', title: t('onboarding.result.review.decision') },
        ]}
      />
    </ResultView>
  );
}
