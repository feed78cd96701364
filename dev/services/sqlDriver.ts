import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

import type { SqlDriver } from '@/src/services/sqlDriver';
import { createSqlJsDriver, type SqlJsDriver } from '@/test/fakes/sqlJsDriver';

const DATABASE_KEY = 'database';

export async function createMemorySqlDriver(fileBytes?: Uint8Array): Promise<SqlJsDriver> {
  const wasmUri = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri;
  return createSqlJsDriver(await initSqlJs({ locateFile: () => wasmUri }), fileBytes);
}

export function saveDatabaseFile(driver: SqlJsDriver): Promise<void> {
  return set(DATABASE_KEY, driver.exportBytes());
}

/** SQLite in memory, saved to IndexedDB after each commit so that the books survive a reload. */
export async function createBrowserSqlDriver(): Promise<SqlDriver> {
  const driver = await createMemorySqlDriver(await get<Uint8Array>(DATABASE_KEY));
  return {
    async open() {
      const connection = await driver.open();
      return {
        async execute(sql, parameters) {
          const rows = await connection.execute(sql, parameters);
          if (sql === 'commit') await saveDatabaseFile(driver);
          return rows;
        },
        close: connection.close,
      };
    },
  };
}
