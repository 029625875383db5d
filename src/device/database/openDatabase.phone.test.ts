import { phone } from '../../../testing/phone/phone';

const open = () => phone.launch('ios').openDatabase();
const create = { sql: 'CREATE TABLE answers (value)' };
const insert = (value: string | number | null) => ({
  sql: 'INSERT INTO answers VALUES (?)',
  params: [value],
});
const all = { sql: 'SELECT value FROM answers' };

beforeEach(phone.wipe);

test('what was committed is there after a relaunch', async () => {
  await (await open()).transact([create, insert('木')]);
  phone.relaunch();
  expect(await (await open()).query(all)).toEqual([{ value: '木' }]);
});

test('every commit is synced to disk', async () => {
  const database = await open();
  expect(await database.query({ sql: 'PRAGMA synchronous' })).toEqual([{ synchronous: 2 }]);
  expect(await database.query({ sql: 'PRAGMA fullfsync' })).toEqual([{ fullfsync: 1 }]);
});

test('whole numbers, fractions, text and null keep their types', async () => {
  const database = await open();
  await database.transact([create, ...[1_800_000_000_000, 0.5, '1', null].map(insert)]);
  expect(await database.query({ sql: 'SELECT value, typeof(value) AS type FROM answers' })).toEqual(
    [
      { value: 1_800_000_000_000, type: 'integer' },
      { value: 0.5, type: 'real' },
      { value: '1', type: 'text' },
      { value: null, type: 'null' },
    ],
  );
});

test('a statement with an empty list of values is run', async () => {
  const database = await open();
  await database.transact([create, insert(1), { sql: 'DELETE FROM answers', params: [] }]);
  expect(await database.query(all)).toEqual([]);
});

test('an empty transaction does nothing', async () => {
  await expect((await open()).transact([])).resolves.toBeUndefined();
});

test('calls take effect in the order made, without being awaited', async () => {
  const database = await open();
  const [, first, , second] = await Promise.all([
    database.transact([create, insert(1)]),
    database.query(all),
    database.transact([insert(2)]),
    database.query(all),
  ]);
  expect([first.length, second.length]).toEqual([1, 2]);
});

test('a transaction that fails leaves nothing behind, and the next one works', async () => {
  const database = await open();
  await database.transact([create]);
  await expect(database.transact([insert(1), { sql: 'DROP TABLE nowhere' }])).rejects.toThrow(
    'no such table',
  );
  phone.database.full = true;
  await expect(database.transact([insert(2)])).rejects.toThrow('disk is full');
  phone.database.full = false;
  await database.transact([insert(3)]);
  expect(phone.database.rows(all.sql)).toEqual([{ value: 3 }]);
});

test('a database that will not open is kept, and can be tried again', async () => {
  await (await open()).transact([create, insert(1)]);
  phone.database.damaged = true;
  const { openDatabase } = phone.launch('ios');
  await expect(openDatabase()).rejects.toThrow('not a database');
  phone.database.damaged = false;
  expect(await (await openDatabase()).query(all)).toEqual([{ value: 1 }]);
});

test('opening it again leaves the first opening usable', async () => {
  const { openDatabase } = phone.launch('ios');
  const first = await openDatabase();
  const second = await openDatabase();
  await first.transact([create, insert(1)]);
  expect(await second.query(all)).toEqual([{ value: 1 }]);
});
