import { desc, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { getBookLength, getPositionUnit } from "@/models/position";
import type { Read } from "@/models/read";
import { findOpenRead } from "@/models/read-order";
import { type CalendarDate, isDateBefore, toCalendarDate } from "@/utils/dates";

import { changeBookStatuses } from "./book-status-storage";
import { setLocalValue } from "./local-value-storage";
import { getTimerValue } from "./reading-timer-storage";
import { getRecord, listBookChildren } from "./record-queries";
import { insertRecord, updateRecord, updateRecords } from "./record-writes";
import { sessions } from "./schema/progress";
import type { Connection, Transaction } from "./transaction";

export interface ProgressEntry {
    bookId: string;
    /** The Session to edit. Absent for a new one. */
    sessionId?: string;
    /** The closed Read that a new Session joins. Absent for the open Read. */
    readId?: string;
    date: CalendarDate;
    position: number;
    minutes: number | null;
    /** Saved as a Note at `position` when it is not blank. */
    noteText?: string;
    /** Mistyped Sessions, and the `toPos` that each should have had. */
    corrections?: { id: string; toPos: number }[];
    /** True when `minutes` came from the book's timer, which is then cleared. */
    isFromTimer?: boolean;
    /** Makes `position` the Read's `startPos`, so nothing before it is credited. Only `minutes` then need a Session. */
    isStartPosition?: boolean;
}

async function findEntryRead(connection: Connection, entry: ProgressEntry): Promise<Read | undefined> {
    const { bookId, sessionId, readId } = entry;
    if (readId !== undefined) {
        return getRecord(connection, "read", readId);
    }
    if (sessionId === undefined) {
        return findOpenRead(await listBookChildren(connection, "read", [bookId]));
    }
    const session = await getRecord(connection, "session", sessionId);
    return getRecord(connection, "read", session.readId);
}

/** Creates or edits a Session. A new one starts or resumes the book's Read, and otherwise leaves the Book unchanged. */
export async function saveProgress(transaction: Transaction, entry: ProgressEntry): Promise<void> {
    const { connection } = transaction;
    const { bookId, sessionId, date, position, minutes, noteText = "" } = entry;
    const book = await getRecord(connection, "book", bookId);
    let read = await findEntryRead(connection, entry);
    if (sessionId === undefined && entry.readId === undefined && (!read || book.status !== "reading")) {
        await changeBookStatuses(transaction, [bookId], "reading");
        read = await findEntryRead(connection, entry);
    }
    if (!read) {
        throw new Error(`Book has no open Read: bookId=${bookId}`);
    }

    const positionUnit = getPositionUnit(read.format);
    const length = getBookLength(book, positionUnit);
    if ((length !== null && position > length) || date > toCalendarDate(transaction.now)) {
        throw new RangeError(`Progress is out of range: position=${position} length=${length} date=${date}`);
    }

    await updateRecords(transaction, "session", entry.corrections ?? []);
    if (entry.isStartPosition) {
        await updateRecord(transaction, "read", { id: read.id, startPos: position });
    }
    if (sessionId !== undefined) {
        await updateRecord(transaction, "session", { id: sessionId, date, toPos: position, minutes });
    } else if (!entry.isStartPosition || minutes !== null) {
        await insertRecord(transaction, "session", { bookId, readId: read.id, date, toPos: position, minutes });
    }
    if (read.startedAt !== null && isDateBefore(date, read.startedAt)) {
        await updateRecord(transaction, "read", { id: read.id, startedAt: date });
    }
    if (noteText.trim() !== "") {
        await insertRecord(transaction, "note", { bookId, date, position, positionUnit, text: noteText });
    }
    if (entry.isFromTimer) {
        await setLocalValue(transaction, getTimerValue(bookId), null);
    }
}

// Testing one date stops at its first live Session, where a join would visit all of them.
function hasLiveSession(date: SQLWrapper): SQL {
    return sql`exists (
        select 1 from sessions join books on books.id = sessions.book_id
        where ${eq(sessions.date, date)} and not sessions.deleted and not books.deleted)`;
}

/** Returns every date on which a book that is not deleted has a Session, newest first. */
export async function listSessionDates(connection: Connection): Promise<CalendarDate[]> {
    const days = connection.selectDistinct({ date: sessions.date }).from(sessions).as("days");
    const rows = await connection.select().from(days).where(hasLiveSession(days.date)).orderBy(desc(days.date));
    return rows.map((row) => row.date);
}

/** Like `listSessionDates`, but covers only the week that ends on `today` and the unbroken run before it. */
export async function listRecentSessionDates(connection: Connection, today: CalendarDate): Promise<CalendarDate[]> {
    const rows = await connection.values<[CalendarDate]>(sql`
        with recursive days(day) as (
            select ${today} union all
            select date(day, '-1 day') from days where day > date(${today}, '-6 days') or ${hasLiveSession(sql`day`)}
        )
        select day from days where ${hasLiveSession(sql`day`)}`);
    return rows.flat();
}
