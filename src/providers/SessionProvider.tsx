import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { createApiClient } from '../services/api';
import { ConnectivityMonitor } from '../services/api/ConnectivityMonitor';
import { createQueryClient } from '../services/api/queryCache';
import { createAccount, type Account } from '../services/session/createAccount';
import {
  readSession,
  writeSession,
  type Session,
} from '../services/session/sessionStorage';
import { AccountProvider } from './AccountProvider';
import { SessionContext, type SessionState } from './contexts';

interface SessionProviderProps {
  children: ReactNode;
}

export function SessionProvider({ children }: SessionProviderProps) {
  const services = useServices();
  const [monitor] = useState(() => new ConnectivityMonitor(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  // Undefined until the stored session has been read.
  const [account, setAccount] = useState<Account | null>();
  const [hasExpired, setHasExpired] = useState(false);

  useEffect(() => () => signedOutQueryClient.clear(), [signedOutQueryClient]);

  useEffect(() => {
    // Replaces React Query's browser listeners, which see only the link.
    onlineManager.setEventListener(() => undefined);
    return monitor.start((isOnline) => onlineManager.setOnline(isOnline));
  }, [monitor]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status !== 'background')
    );
    return () => subscription.remove();
  }, []);

  const startSession = useCallback(
    (session: Session | null) =>
      setAccount(
        session &&
          createAccount(services, session, {
            onServerFailure: monitor.checkServer,
            onEnd(reason) {
              setHasExpired(reason === 'expired');
              setAccount(null);
            },
          })
      ),
    [monitor, services]
  );

  useEffect(() => {
    void readSession(services).then(startSession);
  }, [services, startSession]);

  const state = useMemo<SessionState>(
    () => ({
      account: account ?? null,
      api:
        account?.api ??
        createApiClient(services, {
          token: null,
          onServerFailure: monitor.checkServer,
        }),
      hasExpired,
      async signIn(session) {
        // A PIN left in the keychain by an earlier install is someone else's.
        await services.biometrics.removePin().catch(() => undefined);
        await writeSession(services, session);
        setHasExpired(false);
        startSession(session);
      },
    }),
    [account, hasExpired, monitor, services, startSession]
  );

  if (account === undefined) {
    return null;
  }
  return (
    <SessionContext value={state}>
      {account === null ? (
        <QueryClientProvider client={signedOutQueryClient}>
          {children}
        </QueryClientProvider>
      ) : (
        <AccountProvider account={account} onDisconnect={monitor.checkServer}>
          {children}
        </AccountProvider>
      )}
    </SessionContext>
  );
}
