import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";

import { PartialDateField } from "@/components/date/PartialDateField";
import { PositionField } from "@/components/form/PositionField";
import { RatingInput } from "@/components/rating/RatingInput";
import type { BookFormValues } from "@/models/book-form";
import { STATUS_LABELS } from "@/models/book-labels";
import { isInProgress } from "@/models/book-status";
import { getPositionUnit } from "@/models/position";

import { ChoiceChipsField } from "./ChoiceChipsField";

/** A new book's status, with the date, starting position or rating of the Read that the status implies. */
export function FirstReadFields({ control }: { control: Control<BookFormValues> }): ReactNode {
    const format = useWatch({ control, name: "format" });
    const status = useController({ control, name: "status" }).field;
    const startedAt = useController({ control, name: "startedAt" }).field;
    const finishedAt = useController({ control, name: "finishedAt" }).field;
    const rating = useController({ control, name: "rating" }).field;
    const narrationRating = useController({ control, name: "narrationRating" }).field;
    const startPosition = useController({ control, name: "startPosition" });

    return (
        <>
            <ChoiceChipsField label="Status" labels={STATUS_LABELS} value={status.value} onSelect={status.onChange} />
            {isInProgress(status.value) && (
                <>
                    <PartialDateField label="Started" value={startedAt.value} onChange={startedAt.onChange} />
                    <PositionField
                        label="Already part-way through"
                        hint="Where you are now. What you read before today isn't counted in your totals."
                        unit={getPositionUnit(format)}
                        value={startPosition.field.value}
                        error={startPosition.fieldState.error?.message}
                        onChange={startPosition.field.onChange}
                    />
                </>
            )}
            {(status.value === "finished" || status.value === "dnf") && (
                <>
                    <PartialDateField
                        label={status.value === "dnf" ? "Stopped" : "Finished"}
                        value={finishedAt.value}
                        onChange={finishedAt.onChange}
                    />
                    <RatingInput label="Rating" value={rating.value} onChange={rating.onChange} />
                    {format === "audio" && (
                        <RatingInput
                            label="Narration"
                            value={narrationRating.value}
                            onChange={narrationRating.onChange}
                        />
                    )}
                </>
            )}
        </>
    );
}
