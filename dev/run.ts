import { runServer } from 'metro';
import { loadWebConfig } from '../scripts/web/metro.ts';
import { buildDevServer, startDevServer } from './runner/devServer.ts';
import { assertPostgresReachable, getDatabaseUrl } from './runner/postgres.ts';
import { createPreviewMiddleware } from './runner/previewFiles.ts';

const PREVIEW_HOST = '127.0.0.1';
// With dev=true, Expo starts a reload client that needs its own CLI's server
// and crashes plain Metro.
const BUNDLE_URL = '/dev/index.bundle?platform=web&dev=false&minify=false';

async function runPreview(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await assertPostgresReachable(databaseUrl);

  const server = await startDevServer({
    binaryPath: buildDevServer(),
    databaseUrl,
    listenAddress: process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080',
    output: 'inherit',
  });
  server.process.once('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop());
  }

  const port = Number(process.env.PORT ?? 3000);
  const previewUrl = `http://${PREVIEW_HOST}:${port}`;
  await runServer(await loadWebConfig(port), {
    host: PREVIEW_HOST,
    unstable_extraMiddleware: [
      createPreviewMiddleware(server.apiUrl, BUNDLE_URL),
    ],
  });
  // Bundles now, so that the printed address opens without a blank page.
  await (await fetch(previewUrl + BUNDLE_URL)).arrayBuffer();
  console.log(`\nGaan is running at ${previewUrl} (API: ${server.apiUrl}).`);
  console.log('Press Ctrl-C to stop.');
}

try {
  await runPreview();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
