import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  buildDevServer,
  startDevServer,
} from '../../../dev/runner/devServer.ts';
import { getDatabaseUrl } from '../../../dev/runner/postgres.ts';
import { createPreviewMiddleware } from '../../../dev/runner/previewFiles.ts';

const LOG_DIRECTORY = 'test-results';

export interface Backend {
  apiUrl: string;
  previewUrl: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

async function listenOnFreePort(listener?: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const close = async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
  return { address, close };
}

function createDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

function dropDatabase(databaseName: string): void {
  const { status } = spawnSync('dropdb', [
    '--if-exists',
    '--force',
    `--maintenance-db=${createDatabaseUrl('postgres')}`,
    databaseName,
  ]);
  if (status !== 0) {
    console.warn(`dropdb could not remove the test database ${databaseName}.`);
  }
}

/** Starts a gaan-dev on a new database, and a static server for the preview. */
export async function startBackend(): Promise<Backend> {
  const databaseName = `gaan_e2e_${randomUUID().slice(0, 8)}`;
  const apiPort = await listenOnFreePort();
  await apiPort.close();

  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logFile = `${LOG_DIRECTORY}/${databaseName}.log`;
  const output = openSync(logFile, 'w');
  const devServer = await startDevServer({
    binaryPath: buildDevServer(),
    databaseUrl: createDatabaseUrl(databaseName),
    listenAddress: apiPort.address,
    output,
  })
    .catch((cause: unknown) => {
      dropDatabase(databaseName);
      throw new Error(`gaan-dev did not start; see ${logFile}`, { cause });
    })
    .finally(() => closeSync(output));

  const servePreview = createPreviewMiddleware(devServer.apiUrl, '/app.js');
  const preview = await listenOnFreePort((request, response) =>
    servePreview(request, response, () => response.writeHead(404).end())
  );

  return {
    apiUrl: devServer.apiUrl,
    previewUrl: `http://${preview.address}`,
    databaseUrl: createDatabaseUrl(databaseName),
    async stop() {
      await Promise.all([preview.close(), devServer.stop()]);
      dropDatabase(databaseName);
    },
  };
}
