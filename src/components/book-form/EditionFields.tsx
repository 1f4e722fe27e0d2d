import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { ToggleRow } from "@/components/controls/ToggleRow";
import { Field } from "@/components/form/Field";
import { FormTextField } from "@/components/form/FormTextField";
import { RowGroup } from "@/components/ui/RowGroup";
import type { BookFormValues } from "@/models/book-form";
import { SPACING } from "@/styles/layout";

import { CollapsibleFields } from "./CollapsibleFields";
import { ISBN_INPUT_PROPS } from "./input-props";

const FIELD_NAMES = ["seriesName", "seriesPosition", "publisher", "publicationYear", "isbn13", "asin"] as const;

const PUBLISHER_TYPE_OPTIONS = [
    { value: "indie", label: "Indie" },
    { value: "big", label: "Big house" },
    { value: "unknown", label: "Not sure" },
] as const;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.sm },
    wideField: { flex: 2 },
    narrowField: { flex: 1 },
});

/** The collapsed fields that describe a book's series and edition. */
export function EditionFields({ control }: { control: Control<BookFormValues> }): ReactNode {
    const nameProps = { control, autoCapitalize: "words", style: styles.wideField } as const;
    const numberProps = { control, style: styles.narrowField };

    return (
        <CollapsibleFields
            control={control}
            names={FIELD_NAMES}
            icon="albums-outline"
            title="Series and edition"
            summary="Series, publisher, year and ISBN"
        >
            <View style={styles.row}>
                <FormTextField {...nameProps} name="seriesName" label="Series" />
                <FormTextField {...numberProps} name="seriesPosition" label="Number" inputMode="decimal" />
            </View>
            <View style={styles.row}>
                <FormTextField {...nameProps} name="publisher" label="Publisher" />
                <FormTextField {...numberProps} name="publicationYear" label="Year" inputMode="numeric" />
            </View>
            <Controller
                control={control}
                name="publisherType"
                render={({ field: { value, onChange } }) => (
                    <Field label="Kind of publisher">
                        <SegmentedControl
                            label="Kind of publisher"
                            options={PUBLISHER_TYPE_OPTIONS}
                            value={value}
                            onChange={onChange}
                        />
                    </Field>
                )}
            />
            <FormTextField control={control} name="isbn13" label="ISBN" {...ISBN_INPUT_PROPS} />
            <FormTextField
                control={control}
                name="asin"
                label="ASIN"
                placeholder="For Kindle and Audible editions"
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <Controller
                control={control}
                name="isOwned"
                render={({ field }) => (
                    <RowGroup>
                        <ToggleRow title="I own this book" value={field.value} onChange={field.onChange} />
                    </RowGroup>
                )}
            />
        </CollapsibleFields>
    );
}
