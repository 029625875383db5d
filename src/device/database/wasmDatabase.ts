import type { Database as Connection, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { Database, Statement } from './database';

/** A `Database` over sqlite-wasm, which serves the browser's worker, the tests and the benchmarks. */
export function wasmDatabase(connection: Connection): Database {
  // Compiling costs more than running most statements. Values are always bound, so the texts are few.
  const compiled = new Map<string, PreparedStatement>();

  function run({ sql, params }: Statement) {
    const statement = compiled.get(sql) ?? connection.prepare(sql);
    compiled.set(sql, statement);
    try {
      if (params?.length) statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.get({}));
      return rows;
    } finally {
      statement.reset(true);
    }
  }

  return {
    query: async <Row>(statement: Statement) => run(statement) as Row[],
    transact: async statements => connection.transaction(() => statements.forEach(run)),
  };
}
