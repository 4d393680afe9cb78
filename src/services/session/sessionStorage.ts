import type { Schemas } from '../../types';
import type { Services } from '../types';

export const SESSION_KEY = 'session';
export const SESSION_MARKER_KEY = 'hasSession';

export interface Session {
  token: string;
  /** The last GET /me, which picks the first screen before the network can. */
  user: Schemas['CurrentUser'];
}

type SessionStores = Pick<Services, 'storage' | 'secureStorage'>;

/**
 * The iOS keychain survives an uninstall and ordinary storage does not, so a
 * session counts only while its marker is there. An unreadable one is absent.
 */
export async function readSession({
  storage,
  secureStorage,
}: SessionStores): Promise<Session | null> {
  try {
    const [marker, stored] = await Promise.all([
      storage.getItem(SESSION_MARKER_KEY),
      secureStorage.getItem(SESSION_KEY),
    ]);
    return marker === null || stored === null
      ? null
      : (JSON.parse(stored) as Session);
  } catch {
    return null;
  }
}

export async function writeSession(
  { storage, secureStorage }: SessionStores,
  session: Session
): Promise<void> {
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await storage.setItem(SESSION_MARKER_KEY, 'true');
}

export async function deleteSession({
  storage,
  secureStorage,
}: SessionStores): Promise<void> {
  await storage.removeItem(SESSION_MARKER_KEY);
  await secureStorage.removeItem(SESSION_KEY);
}
