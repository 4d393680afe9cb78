import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../hooks';
import type { Schemas } from '../../../types';
import { Badge } from '../../common';
import { WaitTimer } from './WaitTimer';

interface ThreadBadgesProps {
  thread: Schemas['ThreadSummary'];
  fetchedAt: number;
}

/** How long the borrower has waited, and who is answering. */
export function ThreadBadges({ thread, fetchedAt }: ThreadBadgesProps) {
  const { t } = useTranslation();
  const { id: agentId } = useMe();
  const { claim, isOpen, waitSeconds } = thread;
  return (
    <>
      {waitSeconds == null ? (
        <Badge
          tone={isOpen ? 'success' : 'neutral'}
          label={t(isOpen ? 'agent.thread.answered' : 'agent.thread.closed')}
        />
      ) : (
        <WaitTimer waitSeconds={waitSeconds} fetchedAt={fetchedAt} />
      )}
      {claim && (
        <Badge
          icon={Headset}
          tone={claim.agentId === agentId ? 'teal' : 'violet'}
          label={
            claim.agentId === agentId
              ? t('agent.thread.claimedByMe')
              : t('agent.thread.claimedBy', { name: claim.agentName })
          }
        />
      )}
    </>
  );
}
