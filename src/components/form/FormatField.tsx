import type { ReactNode } from "react";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { BOOK_FORMATS, type BookFormat } from "@/models/book";
import { FORMAT_LABELS } from "@/models/book-labels";

import { Field } from "./Field";

interface FormatFieldProps {
    value: BookFormat;
    formats?: readonly BookFormat[];
    hint?: string;
    onChange: (format: BookFormat) => void;
}

/** Chooses print, ebook or audiobook. */
export function FormatField({ value, formats = BOOK_FORMATS, hint, onChange }: FormatFieldProps): ReactNode {
    const options = formats.map((format) => ({ value: format, label: FORMAT_LABELS[format] }));
    return (
        <Field label="Format" hint={hint}>
            <SegmentedControl label="Format" options={options} value={value} onChange={onChange} />
        </Field>
    );
}
