import type { UseQueryResult } from "@tanstack/react-query";

import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { RecordInput } from "@/models/records";
import type { ReviewCopy } from "@/models/review-copy";
import type { ReviewCopyWithBook } from "@/models/review-deadline";
import { listBookChildren } from "@/storage/record-queries";
import { insertRecord, type RecordChanges, updateRecord } from "@/storage/record-writes";
import { listReviewCopies } from "@/storage/review-copy-storage";

/** Loads every review copy with its book, earliest due date first. */
export function useReviewCopies(): UseQueryResult<ReviewCopyWithBook[]> {
    return useLibraryQuery({ queryKey: ["reviewCopies"], scopes: ["reviewCopy", "book"], loadData: listReviewCopies });
}

/** Loads the review copies of one book. */
export function useBookReviewCopies(bookId: string): UseQueryResult<ReviewCopy[]> {
    return useLibraryQuery({
        queryKey: ["bookReviewCopies", bookId],
        scopes: ["reviewCopy"],
        loadData: (connection) => listBookChildren(connection, "reviewCopy", [bookId]),
    });
}

/** Returns the action that adds a review copy. */
export function useAddReviewCopy(): Action<RecordInput<"reviewCopy">, ReviewCopy> {
    return useLibraryMutation((transaction, input: RecordInput<"reviewCopy">) =>
        insertRecord(transaction, "reviewCopy", input),
    );
}

/** Returns the action that changes a review copy. */
export function useUpdateReviewCopy(): Action<RecordChanges<"reviewCopy">> {
    return useLibraryMutation((transaction, changes: RecordChanges<"reviewCopy">) =>
        updateRecord(transaction, "reviewCopy", changes),
    );
}
