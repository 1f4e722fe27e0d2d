import { useState } from "react";

import { useLibraryMutationRunner } from "@/hooks/library/use-library-mutation";
import { applyRatingChange, type BookDetail, type RatingChange } from "@/models/book-detail";
import { updateRecord } from "@/storage/record-writes";

interface OptimisticRating {
    /** `storedDetail`, with the rating that is being saved. */
    detail: BookDetail;
    /** After a failed write, `detail` has the stored rating again and `onFailure` is called. */
    rateRead: (change: RatingChange, onFailure: () => void) => void;
}

/** Rates a Read of `storedDetail`, and shows the rating without waiting for the write. */
export function useOptimisticRating(storedDetail: BookDetail): OptimisticRating {
    const [pending, setPending] = useState<{ change: RatingChange; baseDetail: BookDetail } | null>(null);
    const writeChange = useLibraryMutationRunner((transaction, change: RatingChange) =>
        updateRecord(transaction, "read", change),
    );

    function rateRead(change: RatingChange, onFailure: () => void): void {
        setPending({ change, baseDetail: storedDetail });
        writeChange(change, undefined, () => {
            setPending(null);
            onFailure();
        });
    }

    // The reload after the commit replaces `storedDetail`, which ends the override.
    const isPending = pending?.baseDetail === storedDetail;
    return { detail: isPending ? applyRatingChange(storedDetail, pending.change) : storedDetail, rateRead };
}
