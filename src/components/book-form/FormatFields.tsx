import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { FormatField } from "@/components/form/FormatField";
import { FormTextField } from "@/components/form/FormTextField";
import { PositionField } from "@/components/form/PositionField";
import type { BookDetail } from "@/models/book-detail";
import type { BookFormValues } from "@/models/book-form";
import { planFormatChange } from "@/models/format-change";
import { getPositionUnit } from "@/models/position";

import { NAMES_INPUT_PROPS } from "./input-props";

interface FormatFieldsProps {
    control: Control<BookFormValues>;
    /** Null for a new book. */
    detail: BookDetail | null;
}

// `deps` lists the fields whose errors a change can resolve.
const FORMAT_RULES = { deps: ["bookLength" as const, "startPosition" as const] };
const LENGTH_RULES = { deps: "startPosition" as const };

/** A book's format, with its page count, or with an audiobook's runtime and narrators. */
export function FormatFields({ control, detail }: FormatFieldsProps): ReactNode {
    const { value: format, onChange: setFormat } = useController({
        control,
        name: "format",
        rules: FORMAT_RULES,
    }).field;
    const bookLength = useController({ control, name: "bookLength", rules: LENGTH_RULES });
    const isFormatChanged = detail !== null && format !== detail.book.format;

    return (
        <>
            <FormatField
                value={format}
                hint={isFormatChanged ? planFormatChange(detail, format).notice : undefined}
                onChange={setFormat}
            />
            <PositionField
                label={format === "audio" ? "Runtime" : "Pages"}
                unit={getPositionUnit(format)}
                value={bookLength.field.value}
                error={bookLength.fieldState.error?.message}
                onChange={bookLength.field.onChange}
            />
            {format === "audio" && (
                <FormTextField control={control} name="narrators" label="Narrators" {...NAMES_INPUT_PROPS} />
            )}
        </>
    );
}
