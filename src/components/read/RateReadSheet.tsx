import { type ReactNode, useState } from "react";

import { BookHeading } from "@/components/book/BookHeading";
import { Button } from "@/components/controls/Button";
import { RatingInput } from "@/components/rating/RatingInput";
import { Sheet } from "@/components/sheet/Sheet";
import { useCloseSheet } from "@/context/sheet-context";
import type { Book } from "@/models/book";
import type { RatingField } from "@/models/book-detail";
import type { Read } from "@/models/read";
import { formatReadName } from "@/models/read-labels";

interface RateReadSheetProps {
    book: Book;
    read: Read;
    field: RatingField;
    onSave: (rating: number | null) => void;
}

/** Changes one rating of `read`. */
export function RateReadSheet({ book, read, field, onSave }: RateReadSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const [rating, setRating] = useState(read[field]);

    function saveRating(): void {
        closeSheet();
        onSave(rating);
    }

    return (
        <Sheet
            title="Rate this read"
            header={<BookHeading book={book} subtitle={formatReadName(read.readIndex)} />}
            footer={<Button label="Save" onPress={saveRating} />}
        >
            <RatingInput label={field === "rating" ? "Rating" : "Narration"} value={rating} onChange={setRating} />
        </Sheet>
    );
}
