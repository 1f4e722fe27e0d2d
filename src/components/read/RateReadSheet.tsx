import { type ReactNode, useState } from "react";

import { BookHeading } from "@/components/book/BookHeading";
import { Button } from "@/components/controls/Button";
import { RatingInput } from "@/components/rating/RatingInput";
import { Sheet } from "@/components/sheet/Sheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useRateRead } from "@/hooks/progress/use-read-actions";
import type { Book } from "@/models/book";
import type { Read } from "@/models/read";
import { formatReadName } from "@/models/read-labels";

interface RateReadSheetProps {
    book: Book;
    read: Read;
    field: "rating" | "narrationRating";
}

/** Changes one rating of `read`. */
export function RateReadSheet({ book, read, field }: RateReadSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const { run: rateRead } = useRateRead();
    const [rating, setRating] = useState(read[field]);

    return (
        <Sheet
            title="Rate this read"
            header={<BookHeading book={book} subtitle={formatReadName(read.readIndex)} />}
            footer={<Button label="Save" onPress={() => rateRead({ id: read.id, [field]: rating }, closeSheet)} />}
        >
            <RatingInput label={field === "rating" ? "Rating" : "Narration"} value={rating} onChange={setRating} />
        </Sheet>
    );
}
