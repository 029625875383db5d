import { wrap } from 'comlink';
import type { Database, OpenDatabase, Statement } from './database';
import type { OpenInWorker } from './database.worker';

let openInWorker: (() => Promise<Database>) | undefined;
let opened: Promise<Database> | undefined;

/** Starts loading SQLite, so that it is ready by the time the app is. Touches no file. */
export function startDatabaseWorker() {
  return (openInWorker ??= connectToWorker());
}

export const openDatabase: OpenDatabase = () => {
  // Asks that the browser never clear this origin to make room. A refusal changes nothing else.
  void navigator.storage.persist();
  // One connection holds the file, so a second caller shares it. A failure can be tried again.
  return (opened ??= startDatabaseWorker()().catch(error => {
    opened = undefined;
    throw error;
  }));
};

function connectToWorker() {
  const worker = new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' });
  const failure = new Promise<Error>(resolve => {
    worker.onerror = () => resolve(new Error('SQLite could not be loaded. Reload the page.'));
  });
  const open = wrap<OpenInWorker>(worker);
  return async (): Promise<Database> => {
    const remote = await Promise.race([open(), failure]);
    if (remote instanceof Error) throw remote;
    return {
      query: async <Row>(statement: Statement) => (await remote.query(statement)) as Row[],
      transact: statements => remote.transact(statements),
    };
  };
}
