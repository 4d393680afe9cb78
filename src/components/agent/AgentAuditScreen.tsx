import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import { formatPeso, useDateFormatter } from '../../utils';
import { EmptyState, List, ListRow, Screen, SkeletonList } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { useAuditLogQuery } from './hooks/useBorrowerQueries';

function AuditRow({ entry }: { entry: Schemas['AuditEntry'] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { action, agentName, createdAt, creditLimit, reason } = entry;
  const title = [
    t(`agent.audit.actions.${action}`),
    creditLimit && formatPeso(creditLimit),
    reason && t(`agent.freeze.reasons.${reason}`),
  ];
  const subtitle = [
    agentName ?? t('agent.audit.formerAgent'),
    formatDateTime(createdAt),
  ];
  return (
    <ListRow
      isCompact
      title={title.filter(Boolean).join(' · ')}
      subtitle={subtitle.join(' · ')}
    />
  );
}

export function AgentAuditScreen({
  navigation,
  route,
}: ScreenProps<'AgentAudit'>) {
  const { t } = useTranslation();
  const log = useAuditLogQuery(route.params.borrowerId);
  const refresh = useRefresh(log);
  return (
    <Screen
      title={t('agent.audit.title')}
      onBack={navigation.goBack}
      isScrollable={false}
    >
      <List
        isGrouped
        items={log.data ?? []}
        getKey={({ id }) => id}
        renderItem={(entry) => <AuditRow entry={entry} />}
        header={<OfflineNotice query={log} />}
        empty={
          <QueryContent query={log} skeleton={<SkeletonList />}>
            {() => (
              <EmptyState illustration="inbox" title={t('agent.audit.empty')} />
            )}
          </QueryContent>
        }
        isLoadingMore={log.isFetchingNextPage}
        onEndReached={log.loadMore}
        {...refresh}
      />
    </Screen>
  );
}
