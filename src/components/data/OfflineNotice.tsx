import { useIsOnline } from '../../hooks';
import { OfflineBanner } from '../common';

interface OfflineNoticeProps {
  /** The query on screen, whose age the banner states. */
  query?: { dataUpdatedAt: number };
}

/** Renders nothing while online. */
export function OfflineNotice({ query }: OfflineNoticeProps) {
  return useIsOnline() ? null : (
    <OfflineBanner updatedAt={query?.dataUpdatedAt} />
  );
}
