import { desc } from "drizzle-orm";

import type { Period } from "@/models/period";
import type { ReadSummary } from "@/models/statistics";

import { books, bookSummaryColumns } from "../schema/books";
import { reads } from "../schema/progress";
import type { Connection } from "../transaction";
import { isLiveReadOfBook, matchFinishedReads } from "./conditions";

const readSummaryColumns = {
    ...bookSummaryColumns,
    readId: reads.id,
    format: reads.format,
    rating: reads.rating,
    finishedAt: reads.finishedAt,
};

/** Returns at most `maxCount` of the Reads finished in `period`, highest rated first, then latest first. */
export function listTopRatedReads(connection: Connection, period: Period, maxCount: number): Promise<ReadSummary[]> {
    return connection
        .select(readSummaryColumns)
        .from(reads)
        .innerJoin(books, isLiveReadOfBook)
        .where(matchFinishedReads(period))
        .orderBy(desc(reads.rating), desc(reads.finishedAt), reads.id)
        .limit(maxCount);
}
