import { readFile } from 'node:fs/promises';
import { ERROR_STATUSES } from '@turnwell/domain';
import { expect, test } from 'vitest';
import { routes } from '../../src/routes';

const reference = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');

test('docs/api.md names every route and error code', () => {
  const routeNames = routes.map(
    ({ method, path }) =>
      `${method.toUpperCase()} ${path.replace(/^\/clinics\/:clinicId\/?/, '/')}`,
  );
  const isDocumented = (name) => new RegExp(`\`${name}[\`?]`).test(reference);
  const names = [...routeNames, ...Object.keys(ERROR_STATUSES)];
  expect(names.filter((name) => !isDocumented(name))).toEqual([]);
});
