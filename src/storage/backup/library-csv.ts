import { type SQL, sql } from "drizzle-orm";

import type { Connection } from "@/storage/transaction";

const fromBookReads = sql`from reads where book_id = books.id and not reads.deleted`;

function convertLineBreaks(text: SQL): SQL {
    return sql`replace((${text}), char(10), '<br/>')`;
}

/** Returns `text` as a quoted cell. An apostrophe goes before any character that would start a formula. */
function quoteText(text: SQL): SQL {
    // `%w` doubles each double quote. The subquery evaluates `text` once.
    return sql`(
        select printf(iif(cell glob ${"[-=+@\t\r]*"}, '"''%w"', '"%w"'), cell)
        from (select (${text}) as cell) where cell is not null)`;
}

/** The columns of a Goodreads export, in its order. Null marks a column that Deckle has no value for. */
const CSV_COLUMNS: Record<string, SQL | null> = {
    "Book Id": null,
    Title: quoteText(sql`iif(
        series_name is null or series_position is null,
        title, printf('%s (%s, #%g)', title, series_name, series_position))`),
    Author: quoteText(sql`authors ->> 0`),
    "Author l-f": null,
    "Additional Authors": quoteText(sql`select group_concat(value, ', ') from json_each(authors) where key > 0`),
    ISBN: null,
    ISBN13: sql`isbn13`,
    "My Rating": sql`printf('%g', coalesce(rating, 0))`,
    Publisher: quoteText(sql`publisher`),
    Binding: sql`case format when 'audio' then 'Audiobook' when 'ebook' then 'ebook' else 'Print' end`,
    "Number of Pages": sql`page_count`,
    "Year Published": sql`publication_year`,
    "Original Publication Year": null,
    // Goodreads has no notation for a date that is only a month or a year.
    "Date Read": sql`iif(finished_at like '____-__-__', replace(finished_at, '-', '/'), null)`,
    "Date Added": sql`strftime('%Y/%m/%d', created_at / 1000, 'unixepoch', 'localtime')`,
    Bookshelves: quoteText(sql`
        select group_concat(name, ', ') from json_each(shelf_ids) cross join shelves
        where shelves.id = value and not shelves.deleted`),
    "Bookshelves with positions": null,
    "Exclusive Shelf": sql`case status
        when 'finished' then 'read' when 'reading' then 'currently-reading' when 'want' then 'to-read'
        when 'dnf' then 'did-not-finish' when 'paused' then 'paused' end`,
    "My Review": quoteText(
        convertLineBreaks(sql`select review ${fromBookReads} and review != '' order by read_index desc limit 1`),
    ),
    Spoiler: null,
    "Private Notes": quoteText(
        convertLineBreaks(sql`
            select group_concat(text, char(10, 10) order by date, notes.created_at) from notes
            where book_id = books.id and not notes.deleted`),
    ),
    "Read Count": sql`(select count(*) ${fromBookReads})`,
    "Owned Copies": sql`is_owned`,
};

/** Returns a UTF-8 CSV with one row for each book that is not deleted. SQLite builds the bytes. */
export async function serializeLibraryCsv(connection: Connection): Promise<Uint8Array> {
    const header = `${Object.keys(CSV_COLUMNS).join(",")}\n`;
    const cells = Object.values(CSV_COLUMNS);
    // `%s` prints null as an empty string.
    const rowFormat = `${cells.map((cell) => (cell ? "%s" : "")).join(",")}\n`;
    const cellList = sql.join(
        cells.filter((cell) => cell !== null),
        sql`, `,
    );
    const [row] = await connection.values(sql`
        select cast(concat(${header}, group_concat(printf(${rowFormat}, ${cellList}), '')) as blob)
        from books where not deleted`);
    return (row as [Uint8Array])[0];
}
