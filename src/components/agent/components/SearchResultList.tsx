import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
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

const DEBOUNCE_MS = 250;

export function SearchResultList({
  query,
  selectedId,
  onSelect,
}: SearchResultListProps) {
  const { t } = useTranslation();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  const results = useBorrowerSearchQuery(debouncedQuery);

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
