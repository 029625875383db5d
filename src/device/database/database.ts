export type SqlValue = string | number | null;

/** One SQL statement, with a value for each `?` or `?N` in it. */
export interface Statement {
  sql: string;
  params?: SqlValue[];
}

/** SQLite. Calls take effect in the order made, and a failure rejects with an `Error`. */
export interface Database {
  query<Row>(statement: Statement): Promise<Row[]>;
  /** Runs one or more statements as one transaction, which is on disk once this resolves. */
  transact(statements: Statement[]): Promise<void>;
}

/** Opens the app's one database, creating it if there is none. Never replaces a damaged one. */
export type OpenDatabase = () => Promise<Database>;
