import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  port: number;
  child: ChildProcess;
  logLines: string[];
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export const BUILD_DIRECTORY = path.join(import.meta.dirname, '../dist');

/** Settings for a local server on a free port. The caller adds `DATABASE_URL` and `SMTP_URL`. */
export const LOCAL_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  MAIL_FROM: 'Turnwell <turnwell@clinic.example>',
  PUBLIC_URL: 'http://127.0.0.1',
  RATE_LIMIT_PER_MINUTE: '100000000',
};

/** Runs the production build in a child process, and resolves once it is listening. */
export async function startServerProcess(
  settings: Record<string, string>,
  nodeArguments: string[] = [],
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    [...nodeArguments, path.join(BUILD_DIRECTORY, 'index.js')],
    {
      env: { ...process.env, NODE_ENV: 'production', ...LOCAL_SETTINGS, ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"server.started"')) resolve(JSON.parse(line).port);
    });
    void exit.then(([code]) =>
      reject(new Error(`Server exited with code ${code} before listening`)),
    );
  });
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<void> => {
    child.kill(signal);
    await exit;
  };
  return { url: `http://127.0.0.1:${port}`, port, child, logLines, stop };
}
