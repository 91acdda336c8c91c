import { createFakeDatabase } from '../../test/fakes/createFakeDatabase';
import { type Database, openDatabase } from './connection';
import { migrateDatabase } from './migrate';

let database: Database;

const listNotes = () => database.getAll('SELECT text FROM notes');

function recordChanges(): string[][] {
  const changes: string[][] = [];
  database.subscribe((tables) => changes.push([...tables]));
  return changes;
}

function runFailingTransaction() {
  return database.transaction(async (transaction) => {
    await transaction.run("INSERT INTO notes VALUES ('rolled back')");
    throw new Error('Transaction failed');
  });
}

beforeEach(async () => {
  database = await openDatabase(await createFakeDatabase());
  await database.exec('CREATE TABLE notes (text TEXT PRIMARY KEY); CREATE TABLE tags (name TEXT)');
});

test('a rollback does not take a concurrent statement with it', async () => {
  await Promise.allSettled([
    runFailingTransaction(),
    database.run("INSERT INTO notes VALUES ('kept')"),
  ]);

  expect(await listNotes()).toEqual([{ text: 'kept' }]);
});

test('a commit notifies once, with the tables that it changed', async () => {
  const changes = recordChanges();

  await database.transaction(async (transaction) => {
    await transaction.run("INSERT INTO notes VALUES ('a') ON CONFLICT DO UPDATE SET text = 'b'");
    await transaction.run("REPLACE INTO tags VALUES ('bird')");
  });

  expect(changes).toEqual([['notes', 'tags']]);
});

test('a rollback and a statement that changes no row notify nobody', async () => {
  const changes = recordChanges();

  await expect(runFailingTransaction()).rejects.toThrow('Transaction failed');
  await database.run('DELETE FROM notes');

  expect(changes).toEqual([]);
});

describe('migrateDatabase', () => {
  const first = { name: '001-first', sql: "INSERT INTO notes VALUES ('first')" };
  const second = { name: '002-second', sql: "INSERT INTO notes VALUES ('second')" };

  test('applies only the migrations whose names are new, wherever they are in the list', async () => {
    await migrateDatabase(database, [second]);

    await migrateDatabase(database, [first, second]);

    expect(await listNotes()).toHaveLength(2);
  });

  test('leaves nothing of a migration that fails halfway, so it can run again', async () => {
    const failing = { ...first, sql: `${first.sql}; INSERT INTO missing VALUES (1)` };
    await expect(migrateDatabase(database, [failing])).rejects.toThrow('no such table');

    await migrateDatabase(database, [first]);

    expect(await listNotes()).toEqual([{ text: 'first' }]);
  });
});
