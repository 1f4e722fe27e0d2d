import type { ComponentType } from "react";

import type { Billing } from "./billing";
import type { BookSource } from "./book-source";
import type { Clock } from "./clock";
import type { CoverStore } from "./cover-store";
import type { KeyValueStore } from "./key-value-store";
import type { ServerTransport } from "./server-transport";
import type { SqlDriver } from "./sql-driver";
import type { TokenStore } from "./token-store";

/** The dependencies that an entry point passes to the app. */
export interface Services {
    openSqlDriver: () => Promise<SqlDriver>;
    keyValueStore: KeyValueStore;
    coverStore: CoverStore;
    tokenStore: TokenStore;
    clock: Clock;
    createId: () => string;
    /** The catalog in Device mode. Account mode queries the server. */
    bookSource: BookSource;
    /** Null in a build that has no server address. */
    serverTransport: ServerTransport | null;
    /** Null in a build that has no store. */
    billing: Billing | null;
    /** Rendered at the end of More. */
    DevPanel?: ComponentType;
}
