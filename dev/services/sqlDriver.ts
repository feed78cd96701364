import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

import type { SqlDriver } from '@/src/services/sqlDriver';
import { createSqlJsDriver, type SqlJsDriver } from '@/test/fakes/sqlJsDriver';

const DATABASE_KEY = 'database';

/** Saving copies the whole file, which a phone never does. Changes to larger books last only until a reload. */
const MAX_RESAVED_FILE_SIZE = 8_000_000;

export async function createMemorySqlDriver(fileBytes?: Uint8Array): Promise<SqlJsDriver> {
  const wasmUri = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri;
  return createSqlJsDriver(await initSqlJs({ locateFile: () => wasmUri }), fileBytes);
}

export function saveDatabaseFile(driver: SqlJsDriver): Promise<void> {
  return set(DATABASE_KEY, driver.exportBytes());
}

/** SQLite in memory, saved to IndexedDB after each commit so that the books survive a reload. */
export async function createBrowserSqlDriver(): Promise<SqlDriver> {
  const fileBytes = await get<Uint8Array>(DATABASE_KEY);
  const driver = await createMemorySqlDriver(fileBytes);
  if (fileBytes && fileBytes.length > MAX_RESAVED_FILE_SIZE) return driver;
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
