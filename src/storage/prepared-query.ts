import type { Connection } from "./transaction";

/**
 * Returns a function that calls `prepareQuery` once for each connection and `key`. For frequent queries of whole
 * records, whose SQL takes Drizzle longer to build than SQLite to run.
 */
export function cachePreparedQuery<Query, Key = void>(
    prepareQuery: (connection: Connection, key: Key) => Query,
): (connection: Connection, key: Key) => Query {
    const queriesByConnection = new WeakMap<Connection, Map<Key, Query>>();
    return (connection, key) => {
        const queryByKey = queriesByConnection.get(connection) ?? new Map<Key, Query>();
        const query = queryByKey.get(key) ?? prepareQuery(connection, key);
        queriesByConnection.set(connection, queryByKey.set(key, query));
        return query;
    };
}
