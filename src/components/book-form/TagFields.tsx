import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";

import { TagField } from "@/components/form/TagField";
import type { BookFormValues } from "@/models/book-form";
import { PACE_LABELS } from "@/models/book-labels";

import { ChoiceChipsField } from "./ChoiceChipsField";
import { HeatField } from "./HeatField";

const TAG_FIELDS = [
    { name: "genres", kind: "genre", label: "Genres" },
    { name: "tropes", kind: "trope", label: "Tropes" },
    { name: "moods", kind: "mood", label: "Moods" },
] as const;

/** The fields of TagFields that can have an error. */
export const TAG_FIELD_NAMES = TAG_FIELDS.map(({ name }) => name);

/** A book's genres, tropes, moods, heat and pace. */
export function TagFields({ control }: { control: Control<BookFormValues> }): ReactNode {
    return (
        <>
            {TAG_FIELDS.map(({ name, kind, label }) => (
                <Controller
                    key={name}
                    control={control}
                    name={name}
                    render={({ field: { value, onChange }, fieldState: { error } }) => (
                        <TagField label={label} kind={kind} value={value} error={error?.message} onChange={onChange} />
                    )}
                />
            ))}
            <Controller
                control={control}
                name="heat"
                render={({ field }) => <HeatField value={field.value} onChange={field.onChange} />}
            />
            <Controller
                control={control}
                name="pace"
                render={({ field }) => (
                    <ChoiceChipsField
                        label="Pace"
                        labels={PACE_LABELS}
                        value={field.value}
                        onSelect={(pace) => field.onChange(pace === field.value ? null : pace)}
                    />
                )}
            />
        </>
    );
}
