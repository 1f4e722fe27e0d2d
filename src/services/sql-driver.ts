export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. */
export interface SqlDriver {
    /** Runs one statement and returns its rows, each an array in column order. */
    executeSql: (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
    close: () => Promise<void>;
}
