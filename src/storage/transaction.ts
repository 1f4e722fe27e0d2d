import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { RecordType } from "@/models/records";

/** Builds and runs queries. Raw queries return each row as an array, so use `values`, not `all` or `get`. */
export type Connection = SqliteRemoteDatabase;

/** A unit of data that a write can change and a query can depend on. */
export type DataScope = RecordType | "purchase" | `localValue:${string}`;

/** The state of one `Database.write` call. */
export interface Transaction {
    /** The only connection to use until the transaction ends; `Database.connection` would wait for it forever. */
    connection: Connection;
    /** The device time when the transaction began, in epoch milliseconds. */
    now: number;
    /** `now` on the server's clock. Null until the first new version needs it. */
    serverTime: number | null;
    createId: () => string;
    /** The scopes whose queries are invalidated after the commit. */
    changedScopes: Set<DataScope>;
    /** The books whose derived progress values are recomputed before the commit. */
    changedBookIds: Set<string>;
    /** True once a record has been marked dirty. */
    hasLocalChanges: boolean;
}
