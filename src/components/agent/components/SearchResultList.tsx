import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../../hooks';
import { formatPhone } from '../../../utils';
import { EmptyState } from '../../common';
import { useBorrowerSearchQuery } from '../hooks/useQueueQueries';
import type { SelectionProps } from '../utils/selection';
import { CaseCard } from './CaseCard';
import { CaseList } from './CaseList';
import { KycBadge } from './KycBadge';

interface SearchResultListProps extends SelectionProps {
  query: string;
}

export function SearchResultList({
  query,
  selectedId,
  onSelect,
}: SearchResultListProps) {
  const { t } = useTranslation();
  const results = useBorrowerSearchQuery(useDebouncedValue(query));

  return (
    <CaseList
      query={results}
      getKey={({ id }) => id}
      renderItem={(borrower) => (
        <CaseCard
          borrower={borrower}
          description={formatPhone(borrower.phone)}
          isSelected={borrower.id === selectedId}
          onPress={() =>
            onSelect({ route: 'AgentBorrower', borrowerId: borrower.id })
          }
        >
          <KycBadge status={borrower.kycStatus} />
        </CaseCard>
      )}
      empty={
        <EmptyState
          illustration="noResults"
          title={t('agent.search.emptyTitle')}
          message={t('agent.search.emptyMessage')}
        />
      }
    />
  );
}
