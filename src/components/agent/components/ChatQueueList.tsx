import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../common';
import { useChatQueueQuery, type QueueFilter } from '../hooks/useQueueQueries';
import type { SelectionProps } from '../utils/selection';
import { CaseCard } from './CaseCard';
import { CaseList } from './CaseList';
import { ThreadBadges } from './ThreadBadges';

interface ChatQueueListProps extends SelectionProps {
  filter: QueueFilter;
}

export function ChatQueueList({
  filter,
  selectedId,
  onSelect,
}: ChatQueueListProps) {
  const { t } = useTranslation();
  const queue = useChatQueueQuery(filter);
  return (
    <CaseList
      query={queue}
      getKey={({ borrowerId }) => borrowerId}
      renderItem={(thread) => (
        <CaseCard
          borrower={thread}
          description={thread.preview || t('agent.thread.attachmentPreview')}
          isSelected={thread.borrowerId === selectedId}
          onPress={() =>
            onSelect({ route: 'AgentThread', borrowerId: thread.borrowerId })
          }
        >
          <ThreadBadges thread={thread} fetchedAt={queue.dataUpdatedAt} />
        </CaseCard>
      )}
      empty={
        <EmptyState
          illustration="chat"
          title={t(`agent.empty.${filter}.title`)}
          message={t(`agent.empty.${filter}.message`)}
        />
      }
    />
  );
}
