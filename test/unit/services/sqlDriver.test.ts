import { openDatabaseAsync } from 'expo-sqlite';

import { expoSqlDriver } from '@/src/services/expo/sqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn().mockResolvedValue({ getAllAsync: async () => [['AFN', 2]] }),
    finalizeAsync: jest.fn(),
  };
  const database = { execAsync: jest.fn(), prepareAsync: async () => statement };
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);
  return { database, statement, connection: await expoSqlDriver.open() };
}

test('shares no native connection with an earlier open', async () => {
  await openConnection();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('sarjam.db', { useNewConnection: true });
});

test('waits for a lock that another connection holds', async () => {
  const { database } = await openConnection();
  expect(database.execAsync).toHaveBeenCalledWith('pragma busy_timeout = 5000');
});

test('binds the parameters and returns positional rows', async () => {
  const { statement, connection } = await openConnection();
  expect(await connection.execute('select code, decimals from currencies where code = ?', ['AFN'])).toEqual([
    ['AFN', 2],
  ]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['AFN']);
});

test('finalizes a statement that fails', async () => {
  const { statement, connection } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  await expect(connection.execute('commit')).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
