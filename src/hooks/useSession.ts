import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { SessionContext, useRequiredContext } from '../providers/contexts';
import type { KeyValueStore } from '../services';
import { unwrap, type ApiClient } from '../services/api';
import type { Account } from '../services/session/createAccount';
import type { Schemas } from '../types';

export function useSession() {
  return useRequiredContext(SessionContext);
}

/** The API client, which carries the bearer token while signed in. */
export function useApi(): ApiClient {
  return useSession().api;
}

export function useSignedInAccount(): Account {
  const { account } = useSession();
  if (account === null) {
    throw new Error('useSignedInAccount was called while signed out');
  }
  return account;
}

/** The signed-in user. It is available at once, also offline. */
export function useMe(): Schemas['CurrentUser'] {
  const { api, initialUser } = useSignedInAccount();
  return useQuery({
    queryKey: ['me'],
    queryFn: ({ signal }) => unwrap(api.GET('/me', { signal })),
    initialData: initialUser,
  }).data;
}

export function useSignOut(): () => Promise<void> {
  return useSignedInAccount().signOut;
}

/** Runs `listener` at sign-out, before the account's storage is cleared. */
export function useSignOutListener(listener: () => Promise<void> | void) {
  const { signOutListeners } = useSignedInAccount();
  const handleSignOut = useEffectEvent(listener);
  useEffect(() => {
    const entry = () => handleSignOut();
    signOutListeners.add(entry);
    return () => void signOutListeners.delete(entry);
  }, [signOutListeners]);
}

/**
 * The account's own stores. They survive a restart and an expired session,
 * and sign-out clears them. Personal data belongs in `secureStorage`.
 */
export function useAccountStorage(): {
  storage: KeyValueStore;
  secureStorage: KeyValueStore;
} {
  return useSignedInAccount();
}
