import { and, eq, not } from "drizzle-orm";

import { reviewCopySchema } from "@/models/review-copy";
import type { ReviewCopyWithBook } from "@/models/review-deadline";

import { books, bookSummaryColumns } from "./schema/books";
import { pickRecordColumns } from "./schema/columns";
import { reviewCopies } from "./schema/review-copies";
import type { Connection } from "./transaction";

/** Returns the review copies of the books that are not deleted, earliest due date first. */
export function listReviewCopies(connection: Connection): Promise<ReviewCopyWithBook[]> {
    return connection
        .select({ reviewCopy: pickRecordColumns(reviewCopies, reviewCopySchema), book: bookSummaryColumns })
        .from(reviewCopies)
        .innerJoin(books, eq(books.id, reviewCopies.bookId))
        .where(and(not(reviewCopies.deleted), not(books.deleted)))
        .orderBy(reviewCopies.dueAt);
}
