import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../client/dev');

/**
 * Runs Expo's dev server on this process's terminal, so that its QR code and keys work, and
 * resolves to its exit code. SIGINT and SIGTERM are forwarded to it.
 */
export async function runExpoDevServer(port: number, extraArguments: string[]): Promise<number> {
  const child = spawn(
    process.execPath,
    // `--offline` skips Expo's account and version checks; devices on the LAN still connect.
    [EXPO_CLI_PATH, 'start', '--offline', '--port', String(port), ...extraArguments],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit', env: { EXPO_NO_TELEMETRY: '1', ...process.env } },
  );
  for (const eventName of ['SIGINT', 'SIGTERM', 'exit']) process.on(eventName, () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 0;
}
