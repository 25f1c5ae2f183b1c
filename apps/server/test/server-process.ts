import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { DEV_ENCRYPTION_KEY } from '../dev/stand-ins.js';
import type { TemporaryData } from './temporary-data.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export interface ServerProcess {
  url: string;
  metricsUrl: string;
  /** Resolves with the exit code, which is null after SIGKILL. */
  sendSignal(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs `entryPath` with complete release settings on loopback, until it logs "Server started". */
export async function startServerProcess(
  entryPath: string,
  { databaseUrl, storageDirectory }: TemporaryData,
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, entryPath], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      LOG_LEVEL: 'info',
      HOST: '127.0.0.1',
      PORT: '0',
      METRICS_HOST: '127.0.0.1',
      METRICS_PORT: '0',
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      CATALOG_DIRECTORY: 'test/catalog',
      ENCRYPTION_KEYS: DEV_ENCRYPTION_KEY.toString('base64'),
      // Required at start. No caller sends mail.
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'klarblatt@example.org',
      TRANSLATOR_TYPE: 'glossary',
      ...settings,
    },
  });
  const exited = once(child, 'exit');

  for await (const line of createInterface(child.stdout)) {
    const { msg, port, metricsPort } = JSON.parse(line);
    if (msg !== 'Server started') continue;
    // Leaving the loop pauses the pipe, and a full pipe would block the server's log.
    setImmediate(() => child.stdout.removeAllListeners('data').resume());
    return {
      url: `http://127.0.0.1:${port}`,
      metricsUrl: `http://127.0.0.1:${metricsPort}`,
      async sendSignal(signal) {
        child.kill(signal);
        return (await exited)[0];
      },
    };
  }
  throw new Error(`${entryPath} exited with code ${(await exited)[0]} before it started`);
}
