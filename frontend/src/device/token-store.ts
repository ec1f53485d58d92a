// Where the session token is kept.
export interface TokenStore {
  /** A read that throws means "try later", never "signed out". */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}
