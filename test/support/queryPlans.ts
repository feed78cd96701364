import type { SqlValue } from '@/src/services/sqlDriver';

import type { FakeServices } from '../fakes/services';

/** Runs `operation`, and returns the EXPLAIN QUERY PLAN steps of every query that it executed, one step a line. */
export async function getQueryPlan({ sqlDriver }: FakeServices, operation: () => Promise<unknown>) {
  const queries: [string, SqlValue[]][] = [];
  sqlDriver.beforeExecute = (sql, parameters) => {
    if (/^\s*(select|with)\b/i.test(sql)) queries.push([sql, parameters]);
  };
  await operation();
  sqlDriver.beforeExecute = undefined;

  const connection = await sqlDriver.open();
  const plans = await Promise.all(
    queries.map(([sql, parameters]) => connection.execute(`explain query plan ${sql}`, parameters)),
  );
  return plans
    .flat()
    .map(([, , , detail]) => detail)
    .join('\n');
}
