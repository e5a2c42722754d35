import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/index.ts', 'src/createOwner.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@turnwell/domain'),
});
