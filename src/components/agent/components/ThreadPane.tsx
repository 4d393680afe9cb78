import { useTranslation } from 'react-i18next';
import {
  useErrorMessage,
  useIsOnline,
  useMe,
  useOfflineReason,
} from '../../../hooks';
import { ChatThread } from '../../chat';
import { Button, Divider, Row, Screen, TextLink, useToast } from '../../common';
import { OfflineNotice } from '../../data';
import { useBorrowerName } from '../hooks/useBorrowerName';
import {
  useBorrowerMutation,
  useRefreshOverviewOnMessage,
  useThreadSummaryQuery,
} from '../hooks/useBorrowerQueries';
import { OverviewButton } from './OverviewButton';
import { ThreadBadges } from './ThreadBadges';

interface ThreadPaneProps {
  borrowerId: string;
  /** Absent when the pane is beside the queue and the summary. */
  onBack?: () => void;
}

export function ThreadPane({ borrowerId, onBack }: ThreadPaneProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { id: agentId } = useMe();
  const getErrorMessage = useErrorMessage();
  const getName = useBorrowerName();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const { data: thread, dataUpdatedAt } = useThreadSummaryQuery(borrowerId);
  useRefreshOverviewOnMessage(borrowerId, thread);
  const takeOver = useBorrowerMutation(borrowerId, (api, params) =>
    api.POST('/agent/borrowers/{id}/thread/take-over', { params })
  );
  const release = useBorrowerMutation(borrowerId, (api, params) =>
    api.POST('/agent/borrowers/{id}/thread/release', { params })
  );
  const close = useBorrowerMutation(
    borrowerId,
    (api, params, lastSeq: number) =>
      api.POST('/agent/borrowers/{id}/thread/close', {
        params,
        body: { lastSeq },
      })
  );

  const onError = (error: unknown) =>
    showToast(getErrorMessage(error), 'danger');
  const isClaimedByMe = thread?.claim?.agentId === agentId;
  const colleague = isClaimedByMe ? null : thread?.claim;

  return (
    <Screen
      isWide
      isScrollable={false}
      title={getName(thread)}
      onBack={onBack}
      headerRight={onBack && <OverviewButton borrowerId={borrowerId} />}
      subheader={
        <>
          {onBack && <OfflineNotice />}
          {thread && (
            <Row
              gap={0}
              isWrapping
              justify="space-between"
              style={{ marginVertical: -8, minHeight: 44 }}
            >
              <Row
                gap={6}
                isWrapping
                style={{ maxWidth: '100%', paddingVertical: 8 }}
              >
                <ThreadBadges thread={thread} fetchedAt={dataUpdatedAt} />
              </Row>
              <Row gap={16} isWrapping style={{ maxWidth: '100%' }}>
                {isClaimedByMe && (
                  <TextLink
                    label={t('agent.thread.release')}
                    isDisabled={!isOnline || release.isPending}
                    onPress={() => release.mutate(undefined, { onError })}
                  />
                )}
                {thread.isOpen && !colleague && (
                  <TextLink
                    label={t('agent.thread.close')}
                    isDisabled={!isOnline || close.isPending}
                    onPress={() => close.mutate(thread.lastSeq, { onError })}
                  />
                )}
              </Row>
            </Row>
          )}
        </>
      }
      footer={
        colleague && (
          <Button
            variant="secondary"
            label={t('agent.thread.takeOver')}
            isLoading={takeOver.isPending}
            disabledReason={offlineReason}
            onPress={() => takeOver.mutate(undefined, { onError })}
          />
        )
      }
    >
      <Divider />
      <ChatThread
        key={borrowerId}
        threadId={borrowerId}
        isReadOnly={!!colleague}
      />
    </Screen>
  );
}
