export interface Secrets {
  /** Null when none is stored. Rejects when the store cannot be read, as on a locked phone. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
