import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 3_000;
const POLL_INTERVAL_MS = 200;

/** Builds gaan-dev unless GAAN_DEV_BINARY names one, and returns its path. */
export function buildDevServer(): string {
  if (process.env.GAAN_DEV_BINARY) {
    return path.resolve(process.env.GAAN_DEV_BINARY);
  }
  const build = spawnSync('cargo', ['build', '--locked', '-p', 'gaan-dev'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (build.error) {
    throw new Error('cargo could not be started. Install Rust, then retry.');
  }
  if (build.status !== 0) {
    throw new Error('cargo could not build gaan-dev; see its output above.');
  }
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target';
  return path.resolve('server', targetDirectory, 'debug', 'gaan-dev');
}

interface DevServerOptions {
  binaryPath: string;
  databaseUrl: string;
  listenAddress: string;
  /** Inherited, or the descriptor of a log file. */
  output: 'inherit' | number;
}

export interface DevServer {
  apiUrl: string;
  process: ChildProcess;
  stop(): Promise<void>;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) {
    return;
  }
  const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(timer);
}

function checkHealth(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`, { signal: AbortSignal.timeout(2_000) }).then(
    (response) => response.ok,
    () => false
  );
}

/** Resolves once gaan-dev has migrated, seeded and answered GET /health. */
export async function startDevServer({
  binaryPath,
  databaseUrl,
  listenAddress,
  output,
}: DevServerOptions): Promise<DevServer> {
  const apiUrl = `http://${listenAddress.replace('0.0.0.0', '127.0.0.1')}`;
  if (await checkHealth(apiUrl)) {
    throw new Error(
      `Another server is listening on ${listenAddress}. Stop it, or set LISTEN_ADDRESS.`
    );
  }
  const child = spawn(binaryPath, {
    cwd: 'server',
    stdio: ['ignore', output, output],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      LISTEN_ADDRESS: listenAddress,
    },
  });
  await once(child, 'spawn');
  process.once('exit', () => child.kill());

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await checkHealth(apiUrl))) {
    if (hasExited(child) || Date.now() > deadline) {
      await stopProcess(child);
      throw new Error(`gaan-dev did not start on ${listenAddress}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { apiUrl, process: child, stop: () => stopProcess(child) };
}
