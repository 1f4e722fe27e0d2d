import { BOOK_FORMATS, BOOK_PACES, type BookStatus, HEAT_LEVELS } from "@/models/book";
import type { RecordInput } from "@/models/records";
import { STARTER_TAGS } from "@/models/starter-tags";
import { insertRecords } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";
import { addCalendarDays, DAY_MS, toCalendarDate } from "@/utils/dates";

import { createRandom, type Random } from "./random";

const SESSIONS_PER_READ = 5;
const HISTORY_DAY_COUNT = 3650;
const ADJECTIVES = "Silent Winter Glass Hidden Last Burning Salt Paper Distant Crooked Golden Hollow".split(" ");
const NOUNS = "Orchard Harbor Atlas Lantern River Garden Archive Mountain Letter Crown Meadow Signal".split(" ");

/** Four books in five have a Read. The first three are being read. */
function getStatus(index: number): BookStatus {
    if (index < 3) {
        return "reading";
    }
    return index % 5 === 4 ? "want" : "finished";
}

function generateBook(random: Random, index: number, now: number): RecordInput<"book"> {
    const format = index === 0 ? "print" : random.pickItem(BOOK_FORMATS);
    return {
        createdAt: now - index * 60_000,
        title: `The ${random.pickItem(ADJECTIVES)} ${random.pickItem(NOUNS)} ${index + 1}`,
        authors: [`Author ${random.pickInteger(1, 900)}`],
        narrators: format === "audio" ? [`Narrator ${random.pickInteger(1, 80)}`] : [],
        format,
        status: getStatus(index),
        [format === "audio" ? "runtimeMinutes" : "pageCount"]: random.pickInteger(300, 900),
        genres: [random.pickItem(STARTER_TAGS.genre)],
        tropes: [random.pickItem(STARTER_TAGS.trope)],
        moods: [random.pickItem(STARTER_TAGS.mood)],
        heat: random.pickItem(HEAT_LEVELS),
        pace: random.pickItem(BOOK_PACES),
    };
}

/** Inserts `bookCount` books over ten years and, with `hasActivity`, four Sessions and one Quote per book. */
export async function insertGeneratedLibrary(
    transaction: Transaction,
    bookCount: number,
    hasActivity = true,
): Promise<void> {
    const random = createRandom(bookCount);
    const today = toCalendarDate(transaction.now);
    const bookInputs = Array.from({ length: bookCount }, (_, index) => generateBook(random, index, transaction.now));
    const books = await insertRecords(transaction, "book", bookInputs);
    const reads: RecordInput<"read">[] = [];
    const sessions: RecordInput<"session">[] = [];

    for (const { id: bookId, status, format, pageCount, runtimeMinutes } of books.filter(
        (book) => book.status !== "want",
    )) {
        const isFinished = status === "finished";
        const readId = transaction.createId();
        const startedAt = addCalendarDays(
            today,
            -SESSIONS_PER_READ - (isFinished ? random.pickInteger(0, HISTORY_DAY_COUNT) : 0),
        );
        const endPosition = isFinished ? (pageCount ?? runtimeMinutes ?? 0) : 100;
        reads.push({
            id: readId,
            bookId,
            format,
            startedAt,
            outcome: isFinished ? "finished" : "in_progress",
            finishedAt: isFinished ? addCalendarDays(startedAt, SESSIONS_PER_READ - 1) : null,
            rating: isFinished ? random.pickInteger(8, 20) / 4 : null,
        });
        for (let index = 0; index < SESSIONS_PER_READ; index += 1) {
            const toPos = Math.round((endPosition * (index + 1)) / SESSIONS_PER_READ);
            sessions.push({
                bookId,
                readId,
                date: addCalendarDays(startedAt, index),
                toPos,
                minutes: random.pickInteger(10, 90),
            });
        }
    }
    await insertRecords(transaction, "read", reads);

    if (hasActivity) {
        const quotes = books.map((book) => ({
            bookId: book.id,
            createdAt: transaction.now - random.pickInteger(0, HISTORY_DAY_COUNT) * DAY_MS,
            text: `${Array.from({ length: 8 }, () => `${random.pickItem(ADJECTIVES)} ${random.pickItem(NOUNS)}`).join(", ")}.`,
            page: random.pickInteger(1, 300),
        }));
        await insertRecords(transaction, "session", sessions);
        await insertRecords(transaction, "quote", quotes);
    }
}
