import { once } from 'node:events';
import { connect } from 'node:net';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1/gaan_dev';
const CONNECT_TIMEOUT_MS = 5_000;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Fails before a build that can take minutes, instead of after it. */
export async function assertPostgresReachable(databaseUrl: string) {
  const url = URL.parse(databaseUrl);
  // SQLx validates Unix socket addresses and reports its own error.
  if (!url?.hostname || url.hostname.includes('%')) {
    return;
  }
  const port = Number(url.port || process.env.PGPORT || 5432);
  const socket = connect(port, url.hostname.replace(/^\[|\]$/g, ''));
  try {
    await once(socket, 'connect', {
      signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
    });
  } catch (cause) {
    throw new Error(
      `PostgreSQL is not reachable at ${url.hostname}:${port}. Start it, or set DATABASE_URL to a running server.`,
      { cause }
    );
  } finally {
    socket.destroy();
  }
}
