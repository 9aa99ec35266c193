import { buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { openMemoryConnection } from '@test/support/sql-js-connection';
import { createTestDevice } from '@test/support/test-device';

import { createDatabase } from './database';
import { applyMigrations, NewerSchemaError, readSchemaVersion } from './migrations';
import { openDatabase } from './open-database';
import { writeRecords } from './record-repository';

async function openNumbersDatabase() {
  const database = createDatabase(await openMemoryConnection());
  await database.executeScript('CREATE TABLE numbers (value)');
  return database;
}

test('a read never sees the rows of a transaction that rolls back', async () => {
  const database = await openNumbersDatabase();

  const [, read] = await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.run('INSERT INTO numbers VALUES (1)');
      await new Promise((resolve) => setTimeout(resolve, 5));
      throw new Error('Injected failure');
    }),
    database.query('SELECT * FROM numbers'),
  ]);

  expect(read).toEqual({ status: 'fulfilled', value: [] });
});

test('a failing ROLLBACK does not hide the original error', async () => {
  const database = await openNumbersDatabase();

  const result = database.runTransaction(async (transaction) => {
    await transaction.executeScript('ROLLBACK');
    throw new Error('Disk full');
  });

  await expect(result).rejects.toThrow('Disk full');
});

test('a failed migration keeps neither its changes nor its version', async () => {
  const database = await openNumbersDatabase();
  const migrations = [
    'INSERT INTO numbers VALUES (1)',
    'INSERT INTO numbers VALUES (2); SELECT missing',
  ];

  await expect(applyMigrations(database, 0, migrations)).rejects.toThrow();

  expect(await readSchemaVersion(database)).toBe(1);
  expect(await database.query('SELECT * FROM numbers')).toEqual([{ value: 1 }]);
});

test('a newer database gets no write, not even a pragma', async () => {
  const connection = await openMemoryConnection();
  await connection.executeScript('PRAGMA user_version = 99');
  const writeSpies = [jest.spyOn(connection, 'run'), jest.spyOn(connection, 'executeScript')];

  await expect(openDatabase(connection, 'GBP')).rejects.toThrow(NewerSchemaError);

  expect(writeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test.each([
  ['a rating of 6', { ratingFood: 6 }, 'CHECK'],
  ['a negative bill', { billMinor: -1 }, 'CHECK'],
  ['an unknown place', { placeId: 'missing' }, 'FOREIGN KEY'],
])('the schema refuses a visit with %s', async (_description, fields, constraint) => {
  const { database } = await createTestDevice({ places: [buildPlace()] });

  await expect(writeRecords(database, { visits: [buildVisit(fields)] })).rejects.toThrow(
    constraint,
  );
});

test('updating a place keeps its visits', async () => {
  const { database } = await createTestDevice({ places: [buildPlace()], visits: [buildVisit()] });

  await writeRecords(database, { places: [buildPlace({ name: 'Kaze' })] });

  expect(await database.query('SELECT name, visitCount FROM places')).toEqual([
    { name: 'Kaze', visitCount: 1 },
  ]);
});
