import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactNode } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { useMe } from '../hooks/useSession';
import { useServices } from '../services';
import { invalidateTopic } from '../services/api';
import type { Account } from '../services/session/createAccount';
import { writeSession } from '../services/session/sessionStorage';

interface AccountProviderProps {
  account: Account;
  onDisconnect(): void;
  children: ReactNode;
}

function AccountSync({
  account,
  onDisconnect,
  children,
}: AccountProviderProps) {
  const services = useServices();
  const user = useMe();
  const isOnline = useIsOnline();
  const isRestoring = useIsRestoring();
  const { token, liveEvents, queryClient } = account;

  useEffect(() => {
    if (user !== account.initialUser && account.isActive()) {
      void writeSession(services, { token: account.token, user });
    }
  }, [account, services, user]);

  useEffect(
    () =>
      liveEvents.subscribe(
        ({ topic }) => void invalidateTopic(queryClient, topic)
      ),
    [liveEvents, queryClient]
  );

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    return liveEvents.connect(token, () => {
      onDisconnect();
      // The server also closes the socket of a revoked session.
      void queryClient.invalidateQueries({ queryKey: ['me'], exact: true });
    });
  }, [isOnline, liveEvents, onDisconnect, queryClient, token]);

  // Screens mount with their cached data, so no skeleton flashes first.
  return isRestoring ? null : children;
}

/** Gives the signed-in account its persisted query cache and live events. */
export function AccountProvider(props: AccountProviderProps) {
  const { queryClient, persistOptions } = props.account;
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      <AccountSync {...props} />
    </PersistQueryClientProvider>
  );
}
