import { buildDevServer } from '../../../dev/runner/devServer.ts';
import {
  assertPostgresReachable,
  getDatabaseUrl,
} from '../../../dev/runner/postgres.ts';
import { PREVIEW_BUNDLE_FILE } from '../../../dev/runner/previewFiles.ts';
import { buildWebBundle } from '../../../scripts/web/metro.ts';

/** Builds once for all workers, before any start-up timeout begins. */
export default async function buildArtifacts(): Promise<void> {
  await assertPostgresReachable(getDatabaseUrl());
  process.env.GAAN_DEV_BINARY = buildDevServer();
  if (!process.env.REUSE_WEB_BUNDLE) {
    await buildWebBundle({
      entryFile: 'dev/index.tsx',
      outputFile: PREVIEW_BUNDLE_FILE,
      shouldMinify: false,
    });
  }
}
