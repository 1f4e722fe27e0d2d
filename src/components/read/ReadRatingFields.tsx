import type { ReactNode } from "react";
import { type Control, Controller, useWatch } from "react-hook-form";

import { RatingInput } from "@/components/rating/RatingInput";
import { Card } from "@/components/ui/Card";
import type { ReadFormValues } from "@/models/read-form";

/** A Read's rating and, for audio, its narration rating. */
export function ReadRatingFields({ control }: { control: Control<ReadFormValues> }): ReactNode {
    const format = useWatch({ control, name: "format" });
    return (
        <Card>
            <Controller
                control={control}
                name="rating"
                render={({ field }) => <RatingInput label="Rating" value={field.value} onChange={field.onChange} />}
            />
            {format === "audio" && (
                <Controller
                    control={control}
                    name="narrationRating"
                    render={({ field }) => (
                        <RatingInput label="Narration" value={field.value} onChange={field.onChange} />
                    )}
                />
            )}
        </Card>
    );
}
