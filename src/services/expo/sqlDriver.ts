import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '../sqlDriver';

const DATABASE_FILE_NAME = 'sarjam.db';
const BUSY_TIMEOUT_MS = 5000;

export const expoSqlDriver: SqlDriver = {
  async open() {
    // The app opens the database again when Android recreates its activity. By default both handles would share one
    // native connection, which Android destroys when the first handle is garbage collected.
    const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
    // The earlier connection may still be finishing a write.
    await database.execAsync(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`);
    return {
      async execute(sql, parameters = []) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
};
