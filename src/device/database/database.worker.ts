import initSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { emptyFileCaches } from '../files/fileCaches.web';
import type { Database } from './database';
import { wasmDatabase } from './wasmDatabase';

const PRAGMAS = `
  -- Each page is a call into the browser's storage, which costs far more than its bytes do.
  PRAGMA page_size = 32768;
  -- Exclusive locking lets a write-ahead log work without shared memory. A commit is then one flush.
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  -- 8 MB. A closed tab leaves its log behind, and the next start reads all of it.
  PRAGMA wal_autocheckpoint = 256;
  PRAGMA synchronous = FULL`;

// The worker of a page that has just closed can hold the files for a moment longer.
const RELEASE_WAIT_MS = 5000;
const RELEASE_POLL_MS = 25;

const sqlite = initSqlite();

async function openPool() {
  const { installOpfsSAHPoolVfs } = await sqlite;
  // Without `preserveOnInitFailure`, a failed start deletes the database.
  const options = { preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
  const deadline = Date.now() + RELEASE_WAIT_MS;
  for (;;) {
    try {
      return await installOpfsSAHPoolVfs(options);
    } catch (error) {
      const held = error instanceof DOMException && error.name === 'NoModificationAllowedError';
      if (!held || Date.now() > deadline) throw error;
      await new Promise(resolve => setTimeout(resolve, RELEASE_POLL_MS));
    }
  }
}

/** Cached files share the database's quota: a write that finds no room takes theirs. */
function withRoomMade(database: Database, isOutOfRoom: (error: unknown) => boolean): Database {
  let last: Promise<unknown> = Promise.resolve();
  const inTurn = <Result>(call: () => Promise<Result>) => {
    const result = last.then(call).catch(async error => {
      if (!isOutOfRoom(error)) throw error;
      await emptyFileCaches();
      return call();
    });
    last = result.catch(() => {});
    return result;
  };
  return {
    query: statement => inTurn(() => database.query(statement)),
    transact: statements => inTurn(() => database.transact(statements)),
  };
}

async function open() {
  const { capi, SQLite3Error } = await sqlite;
  const connection = new (await openPool()).OpfsSAHPoolDb('/study.db');
  connection.exec(PRAGMAS);
  const noRoom: number[] = [capi.SQLITE_FULL, capi.SQLITE_IOERR];
  const isOutOfRoom = (error: unknown) =>
    error instanceof SQLite3Error && noRoom.includes(error.resultCode & 0xff);
  return proxy(withRoomMade(wasmDatabase(connection), isOutOfRoom));
}

export type OpenInWorker = typeof open;

expose(open);
