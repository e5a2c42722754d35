import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { createTestEnvironment } from '../support/environment';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');

export async function createEnvironment(postgresUrl?) {
  const environment = await createTestEnvironment(postgresUrl);
  onTestFinished(environment.dispose);
  return environment;
}

/** Starts a command in the repository's root. `output` grows while it runs. */
export function startCommand([program, ...programArguments], settings = {}) {
  const child = spawn(program, programArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...settings },
  });
  onTestFinished(() => void child.kill());
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output))
    child[name].on('data', (chunk) => (output[name] += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
}

export function runCommand(command, settings?, input?) {
  const { child, result } = startCommand(command, settings);
  child.stdin.end(input);
  return result;
}

export async function expectOneLineFailure(result, pattern) {
  const { exitCode, stderr } = await result;
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(pattern)]);
  expect(exitCode).toBe(1);
}

/** Every row of every application table, by table name. */
export async function readTables({ query }) {
  const tables = {};
  for (const { tablename } of await query(
    `select tablename from pg_tables where schemaname = 'public'`,
  ))
    tables[tablename] = await query(`select * from ${tablename} entry order by entry::text`);
  return tables;
}
