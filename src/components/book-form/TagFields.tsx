import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";

import { TagField } from "@/components/form/TagField";
import { ShelfField } from "@/components/shelf/ShelfField";
import type { BookFormValues } from "@/models/book-form";
import { PACE_LABELS } from "@/models/book-labels";

import { ChoiceChipsField } from "./ChoiceChipsField";
import { CollapsibleFields } from "./CollapsibleFields";
import { HeatField } from "./HeatField";

const TAG_FIELDS = [
    { name: "genres", kind: "genre", label: "Genres" },
    { name: "tropes", kind: "trope", label: "Tropes" },
    { name: "moods", kind: "mood", label: "Moods" },
] as const;
const FIELD_NAMES = TAG_FIELDS.map(({ name }) => name);

/** The collapsed fields by which a book is filtered: genres, tropes, moods, heat, pace and shelves. */
export function TagFields({ control }: { control: Control<BookFormValues> }): ReactNode {
    return (
        <CollapsibleFields
            control={control}
            names={FIELD_NAMES}
            icon="pricetags-outline"
            title="Tags and shelves"
            summary="Genres, tropes, moods, heat and pace"
        >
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
            <Controller
                control={control}
                name="shelfIds"
                render={({ field }) => <ShelfField value={field.value} onChange={field.onChange} />}
            />
        </CollapsibleFields>
    );
}
