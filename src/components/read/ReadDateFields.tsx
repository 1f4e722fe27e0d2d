import type { ReactNode } from "react";
import { type Control, Controller, useWatch } from "react-hook-form";

import { PartialDateField } from "@/components/date/PartialDateField";
import { FieldRow } from "@/components/form/FieldRow";
import { useRowFieldStyle } from "@/components/form/use-row-field-style";
import type { ReadFormValues } from "@/models/read-form";

/** Fits a full date on one line. Two such fields share a row on a screen that is 360 points wide. */
const DATE_FIELD_WIDTH = 156;

// A change of either date can resolve the error on `finishedAt`.
const DATE_RULES = { deps: "finishedAt" as const };

/** A Read's start date and, once it is closed, its end date. */
export function ReadDateFields({ control }: { control: Control<ReadFormValues> }): ReactNode {
    const outcome = useWatch({ control, name: "outcome" });
    const fieldStyle = useRowFieldStyle(DATE_FIELD_WIDTH);

    const renderField = (name: "startedAt" | "finishedAt", label: string): ReactNode => (
        <Controller
            control={control}
            name={name}
            rules={DATE_RULES}
            render={({ field, fieldState }) => (
                <PartialDateField
                    label={label}
                    value={field.value}
                    error={fieldState.error?.message}
                    onChange={field.onChange}
                    style={fieldStyle}
                />
            )}
        />
    );

    return (
        <FieldRow>
            {renderField("startedAt", "Started")}
            {outcome !== "in_progress" && renderField("finishedAt", outcome === "dnf" ? "Stopped" : "Finished")}
        </FieldRow>
    );
}
