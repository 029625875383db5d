import type { Database as Connection } from '@sqlite.org/sqlite-wasm';
import type { Database, Statement } from './database';

/** A `Database` over sqlite-wasm, which serves the browser's worker, the tests and the benchmarks. */
export function wasmDatabase(connection: Connection): Database {
  const run = ({ sql, params }: Statement) =>
    connection.exec({ sql, bind: params, rowMode: 'object', returnValue: 'resultRows' });
  return {
    query: async <Row>(statement: Statement) => run(statement) as Row[],
    transact: async statements => connection.transaction(() => statements.forEach(run)),
  };
}
