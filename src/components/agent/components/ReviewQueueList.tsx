import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../utils';
import { Badge, EmptyState } from '../../common';
import { useReviewQueueQuery } from '../hooks/useQueueQueries';
import type { SelectionProps } from '../utils/selection';
import { CaseCard } from './CaseCard';
import { CaseList } from './CaseList';

export function ReviewQueueList({ selectedId, onSelect }: SelectionProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  const reviews = useReviewQueueQuery();
  return (
    <CaseList
      query={reviews}
      getKey={({ borrowerId }) => borrowerId}
      renderItem={({ borrowerId, fullName, reasons, submittedAt }) => (
        <CaseCard
          borrower={{ fullName }}
          description={t('agent.review.submitted', {
            time: formatShortDateTime(submittedAt),
          })}
          isSelected={borrowerId === selectedId}
          onPress={() => onSelect({ route: 'AgentReview', borrowerId })}
        >
          {reasons.map((reason) => (
            <Badge
              key={reason}
              tone="warning"
              label={t(`agent.review.reasons.${reason}`)}
            />
          ))}
        </CaseCard>
      )}
      empty={
        <EmptyState
          illustration="review"
          title={t('agent.empty.reviews.title')}
          message={t('agent.empty.reviews.message')}
        />
      }
    />
  );
}
