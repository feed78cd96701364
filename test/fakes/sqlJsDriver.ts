import type { SqlJsStatic } from 'sql.js';

import type { SqlDriver, SqlValue } from '@/src/services/sqlDriver';

export interface SqlJsDriver extends SqlDriver {
  /** Runs before each statement. Throw to inject a failure, or return a promise to delay the statement. */
  beforeExecute?: (sql: string, parameters: SqlValue[]) => void | Promise<void>;
  /** Returns the database file. Call it outside a transaction. */
  exportBytes(): Uint8Array;
}

/** Real SQLite in memory. Like a file, its content outlives a connection. */
export function createSqlJsDriver(sqlJs: SqlJsStatic, fileBytes?: Uint8Array): SqlJsDriver {
  const database = new sqlJs.Database(fileBytes);

  const driver: SqlJsDriver = {
    async open() {
      let isOpen = true;
      return {
        async execute(sql, parameters = []) {
          if (!isOpen) throw new Error(`connection is closed, received sql=${sql}`);
          await driver.beforeExecute?.(sql, parameters);
          const statement = database.prepare(sql, parameters);
          try {
            const rows = [];
            while (statement.step()) rows.push(statement.get());
            return rows;
          } finally {
            statement.free();
          }
        },
        async close() {
          isOpen = false;
        },
      };
    },
    exportBytes() {
      // `export` reopens the database, which resets its pragmas.
      const foreignKeys = database.exec('pragma foreign_keys')[0]?.values[0]?.[0];
      const bytes = database.export();
      database.run(`pragma foreign_keys = ${foreignKeys}`);
      return bytes;
    },
  };
  return driver;
}
