type Command = { query: string; params?: unknown[] };

/** In sqlite-wasm, but not compiled into the phone's SQLite. */
const MISSING = /\b(fts5|ceil|ceiling|floor|pow|power|sqrt|exp|ln|log|log2|log10|mod|trunc)\s*\(/i;

let file: any = null;
let isOpen = false;

const connection = () => (file ??= new (globalThis as any).sqlite3.oo1.DB(':memory:'));

/** Like the native code, this runs a string's first statement only and ignores surplus values. */
function run(sql: string, params: unknown[] = []) {
  if (!isOpen) throw new Error('Database is not open');
  if (database.damaged) throw new Error('file is not a database');
  const missing = MISSING.exec(sql);
  if (missing) throw new Error(`no such function: ${missing[1]}`);
  let statement;
  try {
    statement = connection().prepare(sql);
    params.slice(0, statement.parameterCount).forEach((value, index) => {
      if (value === undefined) throw new Error('Cannot convert "undefined" to any type in variant');
      statement!.bind(index + 1, value);
    });
    const results = [];
    while (statement.step()) results.push(statement.get({}));
    return results;
  } catch (error) {
    // sqlite-wasm's errors come from outside Jest's realm.
    throw new Error((error as Error).message);
  } finally {
    statement?.finalize();
  }
}

function runBatch(commands: Command[]) {
  if (commands.length === 0) throw new Error('No SQL batch commands provided');
  run('BEGIN EXCLUSIVE TRANSACTION');
  try {
    for (const { query, params } of commands) {
      // A list of lists runs the statement once for each, and an empty list counts as one of those.
      const rows = params?.every(Array.isArray) ? params : [params];
      rows.forEach(row => run(query, row));
    }
    if (database.full) throw new Error('database or disk is full');
    run('COMMIT');
  } catch (error) {
    run('ROLLBACK');
    throw error;
  }
  return {};
}

let held: Promise<void> | undefined;

/** react-native-nitro-sqlite's C++, over sqlite-wasm. */
export const database = {
  /** Every statement fails, as when the file is not a database. */
  damaged: false,
  /** Every transaction fails as it commits. */
  full: false,

  /** Looks at what is stored, behind the app's back. */
  rows: (sql: string): any[] => JSON.parse(JSON.stringify(connection().selectObjects(sql))),

  /** No transaction starts until the function that this returns is called. */
  holdWrites() {
    let release = () => {};
    held = new Promise(resolve => (release = resolve));
    return release;
  },

  wipe() {
    held = undefined;
    file?.close();
    file = null;
    database.damaged = database.full = false;
  },

  native: {
    /** Android only: tells the library where the app's files are. */
    init() {},
    open() {
      if (isOpen) throw new Error('Database is already open');
      isOpen = true;
      // What the library's build flags give under WAL.
      connection().exec('PRAGMA synchronous = NORMAL');
    },
    close() {
      if (!isOpen) throw new Error('Database is not open');
      isOpen = false;
    },
    execute: (_name: string, sql: string, params?: unknown[]) => ({ results: run(sql, params) }),
    executeAsync: async (_name: string, sql: string, params?: unknown[]) => ({
      results: run(sql, params),
    }),
    executeBatch: (_name: string, commands: Command[]) => runBatch(commands),
    executeBatchAsync: async (_name: string, commands: Command[]) => {
      await held;
      return runBatch(commands);
    },
  },
};
