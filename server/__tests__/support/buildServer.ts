import { execSync } from 'node:child_process';

/** Vitest's global setup. Tests that start real processes run the production build. */
export default function buildServer({ config }) {
  execSync('npm run --silent build', { cwd: config.root, stdio: 'inherit' });
}
