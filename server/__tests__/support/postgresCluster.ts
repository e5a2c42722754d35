import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { connectClient } from '../../src/shared/database/migrate';
import { findPostgresProgram } from './postgresPrograms';

const INITDB_ARGUMENTS = ['--username=turnwell', '--auth=trust', '--locale=C', '--no-sync'];
/** `immediate` skips the shutdown checkpoint, so the next start runs crash recovery. */
const SHUTDOWN_SIGNALS = { fast: 'SIGINT', immediate: 'SIGQUIT' };

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function getClusterAccount() {
  if (process.getuid() !== 0) return null;
  const readId = (option) => Number(execFileSync('id', [option, 'nobody']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** Runs a cluster in a temporary directory, on a Unix socket only, until the test ends. */
export async function startPostgresCluster(settings = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'turnwell-pg-'));
  const account = getClusterAccount();
  if (account) await chown(directory, account.uid, account.gid);
  const spawnOptions = { ...account, cwd: directory, env: { PGDATA: directory, LC_ALL: 'C' } };
  const initdbPath = findPostgresProgram('initdb');
  const serverArguments = Object.entries({
    listen_addresses: '',
    unix_socket_directories: directory,
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);
  const url = `postgresql://turnwell@localhost:5432/postgres?host=${directory}`;

  const logLines = [];
  const frozenProcessIds = [];
  let postmaster;
  let exit;

  async function start() {
    postmaster = spawn(path.join(initdbPath, '../postgres'), serverArguments, spawnOptions);
    exit = once(postmaster, 'close');
    await new Promise((resolve, reject) => {
      createInterface(postmaster.stderr).on('line', (line) => {
        logLines.push(line);
        if (line.includes('ready to accept connections')) resolve(line);
      });
      exit.then(() => reject(new Error(`postgres exited:\n${logLines.join('\n')}`)), reject);
    });
  }

  async function stop(mode) {
    postmaster?.kill(SHUTDOWN_SIGNALS[mode]);
    await exit;
  }

  /** Sends SIGSTOP to every process of the cluster: connections stay open and get no answer. */
  async function freeze() {
    const client = await connectClient(url);
    const freezeProcess = (processId) => {
      process.kill(processId, 'SIGSTOP');
      frozenProcessIds.push(processId);
    };
    freezeProcess(postmaster.pid);
    const { rows } = await client.query(
      'select pid from pg_stat_activity where pid <> pg_backend_pid()',
    );
    for (const { pid } of rows) freezeProcess(pid);
    // Not awaited: the stopped postmaster can still hold its copy of this socket open.
    void client.end();
  }

  function resume() {
    for (const processId of frozenProcessIds.splice(0).reverse())
      process.kill(processId, 'SIGCONT');
  }

  onTestFinished(async () => {
    resume();
    await stop('immediate');
    await rm(directory, { recursive: true });
  });
  await promisify(execFile)(initdbPath, INITDB_ARGUMENTS, spawnOptions);
  await start();
  return { url, logLines, start, stop, freeze, resume };
}
