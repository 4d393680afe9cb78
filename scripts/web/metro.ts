import { loadConfig, runBuild } from 'metro';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

export function loadWebConfig(port?: number) {
  return loadConfig({
    config: path.resolve('metro.web.config.js'),
    port,
  });
}

interface BundleOptions {
  entryFile: string;
  outputFile: string;
  shouldMinify: boolean;
}

/** Builds a production bundle for the browser. */
export async function buildWebBundle({
  entryFile,
  outputFile,
  shouldMinify,
}: BundleOptions): Promise<void> {
  await mkdir(path.dirname(outputFile), { recursive: true });
  await runBuild(await loadWebConfig(), {
    entry: entryFile,
    out: outputFile,
    platform: 'web',
    dev: false,
    minify: shouldMinify,
  });
}
