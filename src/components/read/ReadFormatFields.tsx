import type { ReactNode } from "react";
import { type Control, Controller, useWatch } from "react-hook-form";

import { FormatField } from "@/components/form/FormatField";
import { PositionField } from "@/components/form/PositionField";
import { BOOK_FORMATS } from "@/models/book";
import { getPositionUnit } from "@/models/position";
import type { ReadFormValues } from "@/models/read-form";

interface ReadFormatFieldsProps {
    control: Control<ReadFormValues>;
    /** Sessions fix a Read's unit, so it can no longer switch between pages and audio. */
    hasSessions: boolean;
}

/** A Read's format, and the position from which it is logged. */
export function ReadFormatFields({ control, hasSessions }: ReadFormatFieldsProps): ReactNode {
    const [currentFormat, outcome] = useWatch({ control, name: ["format", "outcome"] });
    const unit = getPositionUnit(currentFormat);
    const formats = BOOK_FORMATS.filter((format) => !hasSessions || getPositionUnit(format) === unit);
    const formatHint = hasSessions
        ? `This read is logged in ${unit}. Start another to switch to ${unit === "pages" ? "audio" : "pages"}.`
        : undefined;

    return (
        <>
            <Controller
                control={control}
                name="format"
                render={({ field }) => (
                    <FormatField formats={formats} hint={formatHint} value={field.value} onChange={field.onChange} />
                )}
            />
            {(outcome === "in_progress" || hasSessions) && (
                <Controller
                    control={control}
                    name="startPosition"
                    render={({ field, fieldState }) => (
                        <PositionField
                            label="Already part-way through"
                            hint={`The ${unit === "pages" ? "page" : "time"} you'd reached before logging. It isn't counted in your totals.`}
                            unit={unit}
                            value={field.value}
                            error={fieldState.error?.message}
                            onChange={field.onChange}
                        />
                    )}
                />
            )}
        </>
    );
}
