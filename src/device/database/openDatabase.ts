import { NitroSQLite, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Database, OpenDatabase, Statement } from './database';

const NAME = 'study.sqlite';
const SETTINGS = [
  'PRAGMA journal_mode = WAL',
  // The library's default under WAL can lose the last commits when the battery dies.
  'PRAGMA synchronous = FULL',
  // On iOS a plain fsync stops at the drive's own cache.
  'PRAGMA fullfsync = ON',
  // Android has no temporary folder that SQLite can find.
  'PRAGMA temp_store = MEMORY',
];

// Opening a name twice throws, and Android can mount the app again in a living process.
let shared: NitroSQLiteConnection | undefined;

/** Only asynchronous calls are used: the library queues those, which keeps them in order. */
export const openDatabase: OpenDatabase = async (): Promise<Database> => {
  const connection = (shared ??= connect());
  for (const setting of SETTINGS) await connection.executeAsync(setting);
  return {
    async query<Row>({ sql, params }: Statement) {
      const { rows } = await connection.executeAsync(sql, params);
      return rows._array as Row[];
    },
    async transact(statements) {
      // A batch is one transaction, and an empty one throws.
      if (statements.length > 0) await connection.executeBatchAsync(statements.map(toCommand));
    },
  };
};

function connect() {
  try {
    // A reload of the JavaScript leaves the native connection open.
    NitroSQLite.native.close(NAME);
  } catch {
    // There was none.
  }
  return NitroSQLite.open({ name: NAME });
}

// The library reads an empty list as "once for each of no rows", and skips the statement.
function toCommand({ sql, params }: Statement) {
  return params?.length ? { query: sql, params } : { query: sql };
}
