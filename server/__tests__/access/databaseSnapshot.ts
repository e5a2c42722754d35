import { vi } from 'vitest';

/** Resolves when no job is pending, so that no mail job writes after it. */
function waitForJobs(server) {
  const isIdle = async () => (await server.query('select from graphile_worker.jobs')).length === 0;
  return vi.waitUntil(isIdle, { timeout: 20_000, interval: 10 });
}

/** Copies every table, and returns functions that compare with the copy and return to it. */
export async function createDatabaseSnapshot(server) {
  const tables = await server.query(
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' group by table_name`,
  );
  const joinTables = (toSql) => tables.map(toSql).join(', ');
  const selection = `select ${joinTables(
    ({ name }) => `(select jsonb_agg(t order by to_jsonb(t))::text from ${name} t) as ${name}`,
  )}`;
  // Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant.
  const deletion = `with ${joinTables(({ name }) => `delete_${name} as (delete from ${name})`)} select`;
  const insertion = `with ${joinTables(
    ({ name, columns }, index) => `insert_${name} as (
      insert into ${name} (${columns}) overriding system value
      select ${columns} from jsonb_populate_recordset(null::${name}, $${index + 1}))`,
  )} select`;

  await waitForJobs(server);
  const [savedRows] = await server.query(selection);

  return {
    /** Leaves out `failed_attempts`, which a refused sign-in must change. */
    listChangedTables: async () => {
      const [{ failed_attempts, ...currentRows }] = await server.query(selection);
      return Object.keys(currentRows).filter((name) => currentRows[name] !== savedRows[name]);
    },
    restoreDatabase: async () => {
      await waitForJobs(server);
      await server.query(deletion);
      await server.query(insertion, Object.values(savedRows));
    },
  };
}
