import { wasmDatabase } from './wasmDatabase';

const INSERT = 'INSERT INTO notes VALUES (?, ?)';

async function open() {
  const database = wasmDatabase(new (globalThis as any).sqlite3.oo1.DB(':memory:'));
  await database.transact([{ sql: 'CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)' }]);
  const insert = (...rows: (string | number)[][]) =>
    database.transact(rows.map(params => ({ sql: INSERT, params })));
  return { database, insert, notes: () => database.query({ sql: 'SELECT * FROM notes' }) };
}

test('a statement that failed names its cause, writes nothing, and works the next time', async () => {
  const { insert, notes } = await open();
  await expect(insert([1, 'one'], [1, 'again'])).rejects.toHaveProperty(
    'message',
    expect.stringContaining('UNIQUE'),
  );
  await insert([2, 'two']);
  expect(await notes()).toEqual([{ id: 2, text: 'two' }]);
});

test('no value is left over from an earlier use of a statement', async () => {
  const { insert, notes } = await open();
  await insert([1, 'one'], [2]);
  expect(await notes()).toEqual([
    { id: 1, text: 'one' },
    { id: 2, text: null },
  ]);
});

test('a statement sees a column that was added since its last use', async () => {
  const { database, insert, notes } = await open();
  await insert([1, 'one']);
  await notes();
  await database.transact([{ sql: 'ALTER TABLE notes ADD COLUMN seen INTEGER DEFAULT 0' }]);
  expect(await notes()).toEqual([{ id: 1, text: 'one', seen: 0 }]);
});
