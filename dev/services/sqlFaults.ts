import type { SqlDriver } from '@/src/services/sqlDriver';

import { failIfSimulated, isSimulated, waitWhileSimulated } from '../simulation';

const NEWER_SCHEMA_VERSION = 1000;

/** Start-up reads the settings and the currencies. Those reads succeed, so that a screen opens and shows the fault. */
function isRecordRead(sql: string): boolean {
  return /^(select|with)\b/.test(sql) && !/from "(settings|currencies)"/.test(sql);
}

/** Returns `driver` with the database faults that the panel simulates. */
export function addSimulatedFaults(driver: SqlDriver): SqlDriver {
  return {
    async open() {
      failIfSimulated('openFails');
      const connection = await driver.open();
      return {
        async execute(sql, parameters) {
          if (sql === 'pragma user_version' && isSimulated('databaseNewer')) return [[NEWER_SCHEMA_VERSION]];
          if (sql === 'commit') failIfSimulated('storageFull');
          if (isRecordRead(sql)) {
            await waitWhileSimulated('readsStall');
            failIfSimulated('readsFail');
          }
          return connection.execute(sql, parameters);
        },
        close: connection.close,
      };
    },
  };
}
