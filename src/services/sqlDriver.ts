export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement. Rows are positional, because object rows lose duplicate column names in joins. */
  execute(sql: string, parameters?: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the app's one database, and creates it if it does not exist. */
  open(): Promise<SqlConnection>;
}
