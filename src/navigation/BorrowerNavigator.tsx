import { ChatOutboxProvider } from '../components/chat';
import { NotificationSync } from '../components/inbox';
import { useLanguageSync } from '../components/profile';
import { useMe } from '../hooks/useSession';
import { applicantRoutes, approvedRoutes } from './borrowerRoutes';
import { getEntryRoute } from './getEntryRoute';
import { OpenLinkContext } from './OpenLinkContext';
import { PendingRequestNotice } from './PendingRequestNotice';
import { RouteStack } from './RouteStack';
import { useDeepLinks } from './useDeepLinks';

export function BorrowerNavigator() {
  const { kycStatus } = useMe();
  const openLink = useDeepLinks();
  useLanguageSync();
  return (
    <OpenLinkContext value={openLink}>
      <ChatOutboxProvider>
        <RouteStack
          routes={kycStatus === 'approved' ? approvedRoutes : applicantRoutes}
          initialRouteName={getEntryRoute(kycStatus)}
        />
        <NotificationSync />
        <PendingRequestNotice />
      </ChatOutboxProvider>
    </OpenLinkContext>
  );
}
