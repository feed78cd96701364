import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '../sqlDriver';

const DATABASE_FILE_NAME = 'sarjam.db';

export const expoSqlDriver: SqlDriver = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME);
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
