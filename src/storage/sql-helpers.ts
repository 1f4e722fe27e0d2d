import { and, getTableColumns, Placeholder, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { parseSearchWords } from "@/utils/text";

import type { Connection } from "./transaction";

/**
 * Like Drizzle's `inArray`, but binds one JSON parameter, so `values` can exceed SQLite's parameter limit.
 * A placeholder stands for the JSON text of the list.
 */
export function isInList(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
    const json = values instanceof Placeholder ? values : JSON.stringify(values);
    return sql`${column} in (select value from json_each(${json}))`;
}

/** Matches rows whose normalized `column` contains every word of `query`. Undefined when `query` is blank. */
export function matchSearchText(column: SQLWrapper, query: string): SQL | undefined {
    return and(...parseSearchWords(query).map((word) => sql`instr(${column}, ${word}) > 0`));
}

function isSameCell(first: unknown, second: unknown): boolean {
    return first === second || (Array.isArray(first) && Array.isArray(second) && first.length + second.length === 0);
}

/**
 * Returns a SELECT of `tuples`. They are bound as JSON, which is faster than a placeholder per cell, and a column that
 * has the same value in every tuple is bound once.
 */
function selectTuples(tuples: readonly unknown[][]): SQL {
    const [firstTuple = []] = tuples;
    const varyingIndexes = [...firstTuple.keys()].filter((index) =>
        tuples.some((tuple) => !isSameCell(tuple[index], firstTuple[index])),
    );
    const json = JSON.stringify(tuples.map((tuple) => varyingIndexes.map((index) => tuple[index])));
    // SQLite would convert an integer index to this path again for every row.
    const columns = firstTuple.map((value, index) =>
        varyingIndexes.includes(index)
            ? sql.raw(`value ->> '$[${varyingIndexes.indexOf(index)}]'`)
            : sql`${JSON.stringify([value])} ->> 0`,
    );
    // Materializing parses each tuple once, not once per column.
    return sql`
        with batch as materialized (select jsonb(value) as value from json_each(${json}))
        select ${sql.join(columns, sql`, `)} from batch`;
}

/** Inserts or updates `tuples` in one statement. Each has one value per entry of `fields`. */
export async function upsertTuples(
    connection: Connection,
    table: SQLiteTable,
    fields: readonly string[],
    tuples: readonly unknown[][],
): Promise<void> {
    if (tuples.length === 0) {
        return;
    }
    const columns = getTableColumns(table);
    const names = fields.map((field) => `"${columns[field]?.name}"`);
    const nameList = sql.raw(names.join(", "));
    const assignments = sql.raw(names.map((name) => `${name} = excluded.${name}`).join(", "));

    // SQLite's parser needs a WHERE clause between SELECT and ON CONFLICT.
    await connection.run(sql`
        insert into ${table} (${nameList}) ${selectTuples(tuples)} where true
        on conflict do update set ${assignments}`);
}

/** Inserts or updates `rows`, which all have the same fields. A field that is not a column is ignored. */
export function upsertRows(
    connection: Connection,
    table: SQLiteTable,
    rows: readonly Record<string, unknown>[],
): Promise<void> {
    const fields = Object.keys(getTableColumns(table)).filter((field) => field in (rows[0] ?? {}));
    const tuples = rows.map((row) => fields.map((field) => row[field]));
    return upsertTuples(connection, table, fields, tuples);
}
