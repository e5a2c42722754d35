import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

function listDebianDirectories() {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  return versions
    .sort((left, right) => Number(right) - Number(left))
    .map((version) => path.join(DEBIAN_DIRECTORY, version, 'bin'));
}

export function findPostgresProgram(name) {
  const programPath = [
    ...process.env.PATH.split(path.delimiter),
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
    ...listDebianDirectories(),
  ]
    .filter(Boolean)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
  if (programPath) return programPath;
  throw new Error(`${name} is not on PATH, in pg_config --bindir or under ${DEBIAN_DIRECTORY}`);
}
