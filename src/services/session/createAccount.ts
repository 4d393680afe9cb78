import { createApiClient } from '../api/createApiClient';
import { LiveEventClient } from '../api/LiveEventClient';
import {
  MoneyRequestSender,
  PENDING_REQUEST_KEY,
} from '../api/MoneyRequestSender';
import {
  createPersistOptions,
  createQueryClient,
  QUERY_CACHE_KEY,
} from '../api/queryCache';
import type { Services } from '../types';
import { AccountStorage } from './AccountStorage';
import { deleteSession, type Session } from './sessionStorage';

export type SessionEndReason = 'signed_out' | 'expired';

interface AccountCallbacks {
  onServerFailure(): void;
  onEnd(reason: SessionEndReason): void;
}

/** Creates everything that lives exactly as long as one signed-in session. */
export function createAccount(
  services: Services,
  { token, user }: Session,
  { onServerFailure, onEnd }: AccountCallbacks
) {
  const storage = new AccountStorage(services.storage, user.id);
  const secureStorage = new AccountStorage(services.secureStorage, user.id);
  const signOutListeners = new Set<() => Promise<void> | void>();
  const api = createApiClient(services, {
    token,
    onServerFailure,
    onUnauthorized: () => void endSession('expired'),
  });
  let hasEnded = false;

  // Expiry keeps unsent work, such as queued chat messages, for the next
  // sign-in. A pending money request outlives sign-out too: its outcome is
  // still unknown.
  async function endSession(reason: SessionEndReason): Promise<void> {
    if (hasEnded) {
      return;
    }
    hasEnded = true;
    const isSignOut = reason === 'signed_out';
    if (isSignOut) {
      await Promise.allSettled([
        ...[...signOutListeners].map(async (listener) => listener()),
        services.notifications.replaceSchedule([]),
      ]);
    }
    const shouldDelete = (key: string) =>
      isSignOut ? key !== PENDING_REQUEST_KEY : key === QUERY_CACHE_KEY;
    await Promise.allSettled([
      deleteSession(services),
      storage.close(shouldDelete),
      secureStorage.close(shouldDelete),
      services.biometrics.removePin(),
    ]);
    onEnd(reason);
  }

  function signOut(): Promise<void> {
    const ending = endSession('signed_out');
    // Signing out has to work offline, so a failed revocation is not an error.
    api.POST('/auth/sign-out').catch(() => undefined);
    return ending;
  }

  return {
    token,
    initialUser: user,
    api,
    storage,
    secureStorage,
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(storage, services.config.appVersion),
    liveEvents: new LiveEventClient(services),
    moneyRequests: new MoneyRequestSender(api, storage),
    signOutListeners,
    signOut,
    isActive: () => !hasEnded,
  };
}

export type Account = ReturnType<typeof createAccount>;
