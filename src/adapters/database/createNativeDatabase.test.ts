import { createNativeDatabase } from './createNativeDatabase';

const mockOpenDatabase = jest.fn();
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => mockOpenDatabase() }));

const connection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };

beforeEach(() => mockOpenDatabase.mockReset().mockResolvedValue(connection));

test('concurrent first calls share one connection', async () => {
  const database = createNativeDatabase();

  await Promise.all([database.exec('PRAGMA foreign_keys = ON'), database.getAll('SELECT 1')]);

  expect(mockOpenDatabase).toHaveBeenCalledTimes(1);
});

test('a failed open is tried again by the next call', async () => {
  mockOpenDatabase.mockRejectedValueOnce(new Error('disk is full'));
  const database = createNativeDatabase();

  await expect(database.exec('SELECT 1')).rejects.toThrow('disk is full');
  await expect(database.exec('SELECT 1')).resolves.toBeUndefined();
});

test('run binds its parameters and reports the changed rows', async () => {
  connection.runAsync.mockResolvedValue({ changes: 2, lastInsertRowId: 7 });

  const result = await createNativeDatabase().run('DELETE FROM notes WHERE text = ?', ['मोर']);

  expect(connection.runAsync).toHaveBeenCalledWith('DELETE FROM notes WHERE text = ?', ['मोर']);
  expect(result).toEqual({ changedRowCount: 2 });
});
