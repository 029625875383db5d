import type { Database, SqlValue, Statement } from '../device/database/database';
import { MIGRATIONS } from './migrations';

/** What a write changed, so that only those who show it read again. */
export type Topic =
  | 'learner'
  | 'subjects'
  /** Assignments, statistics, level progressions and interval tables. */
  | 'progress'
  | 'materials'
  /** Unsent work, and the receipts for sent work. */
  | 'outbox'
  | 'history'
  | 'session'
  | 'synced';

export interface Write extends Statement {
  topics?: Topic[];
}

export interface Storage {
  /**
   * The JSON in the first column of the first row, or null. Without a JIT, one JSON string is ten
   * times faster to read than the same rows as objects, so queries aggregate in SQL.
   */
  read<Value>(sql: string, ...params: SqlValue[]): Promise<Value | null>;
  /** As `read`, for a `json_group_array`. */
  list<Item>(sql: string, ...params: SqlValue[]): Promise<Item[]>;
  /** As `read`, for a column of plain text. */
  text(sql: string, ...params: SqlValue[]): Promise<string | null>;
  /** All of the writes or none. Transactions run one at a time, in the order asked for. */
  write(...writes: (Write | Write[])[]): Promise<void>;
  /** Calls back after each transaction that changed one of the topics. Returns how to stop. */
  watch(topics: readonly Topic[], listener: () => void): () => void;
}

export class NewerDatabaseError extends Error {
  constructor() {
    super('Your data was saved by a newer version of the app. Update the app to open it.');
  }
}

export async function openStorage(database: Database): Promise<Storage> {
  await migrate(database);
  const watchers = new Set<{ topics: readonly Topic[]; listener: () => void }>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function text(sql: string, ...params: SqlValue[]) {
    const [row] = await database.query<Record<string, SqlValue>>({ sql, params });
    const value = row && Object.values(row)[0];
    return value === undefined || value === null ? null : String(value);
  }

  const read = async <Value>(sql: string, ...params: SqlValue[]) =>
    JSON.parse((await text(sql, ...params)) ?? 'null') as Value | null;

  async function commit(writes: Write[]) {
    if (writes.length === 0) return;
    await database.transact(writes.map(({ sql, params }) => ({ sql, params })));
    const changed = new Set(writes.flatMap(write => write.topics ?? []));
    for (const { topics, listener } of [...watchers]) {
      if (topics.some(topic => changed.has(topic))) listener();
    }
  }

  return {
    text,
    read,
    list: async <Item>(sql: string, ...params: SqlValue[]) =>
      (await read<Item[]>(sql, ...params)) ?? [],
    write(...writes) {
      const committed = lastWrite.then(() => commit(writes.flat()));
      lastWrite = committed.catch(() => {});
      return committed;
    },
    watch(topics, listener) {
      const watcher = { topics, listener };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };
}

async function migrate(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>({ sql: 'PRAGMA user_version' });
  const found = row?.user_version ?? 0;
  if (found > MIGRATIONS.length) throw new NewerDatabaseError();
  for (const [index, steps] of MIGRATIONS.entries()) {
    if (index < found) continue;
    await database.transact([...steps, `PRAGMA user_version = ${index + 1}`].map(sql => ({ sql })));
  }
}
