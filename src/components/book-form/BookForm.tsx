import type { ReactNode } from "react";
import { type Control, Controller, useController, useFormState } from "react-hook-form";

import { FormTextField } from "@/components/form/FormTextField";
import { ShelfField } from "@/components/shelf/ShelfField";
import { AppText } from "@/components/ui/AppText";
import { FormBody } from "@/components/ui/FormBody";
import { useCoverPicker } from "@/hooks/book-form/use-cover-picker";
import type { BookDetail } from "@/models/book-detail";
import type { BookFormValues } from "@/models/book-form";

import { CollapsibleFields } from "./CollapsibleFields";
import { CoverField } from "./CoverField";
import { EditionFields } from "./EditionFields";
import { FirstReadFields } from "./FirstReadFields";
import { FormatFields } from "./FormatFields";
import { NAMES_INPUT_PROPS } from "./input-props";
import { TAG_FIELD_NAMES, TagFields } from "./TagFields";

interface BookFormProps {
    control: Control<BookFormValues>;
    /** The book being edited. Null for a new book, whose form also asks for a status. */
    detail: BookDetail | null;
    /** Shown above the fields. */
    notice?: ReactNode;
    renderButtons: (isStoringCover: boolean) => ReactNode;
}

/** Every field of a book, above the pinned buttons. */
export function BookForm({ control, detail, notice, renderButtons }: BookFormProps): ReactNode {
    const { errors } = useFormState({ control });
    const coverPicker = useCoverPicker(useController({ control, name: "cover" }).field.onChange);
    const footer = (
        <>
            {Object.keys(errors).length > 0 && (
                <AppText variant="secondary" color="danger" isCentered>
                    Not saved yet. Check the fields marked above.
                </AppText>
            )}
            {renderButtons(coverPicker.isStoringCover)}
        </>
    );

    return (
        <FormBody footer={footer}>
            {notice}
            <CoverField control={control} picker={coverPicker} />
            <FormTextField control={control} name="title" label="Title" placeholder="Required" autoCapitalize="words" />
            <FormTextField control={control} name="authors" label="Authors" {...NAMES_INPUT_PROPS} />
            <FormatFields control={control} detail={detail} />
            {detail === null && <FirstReadFields control={control} />}
            <CollapsibleFields
                control={control}
                names={TAG_FIELD_NAMES}
                icon="pricetags-outline"
                title="Tags and shelves"
                summary="Genres, tropes, moods, heat and pace"
            >
                <TagFields control={control} />
                <Controller
                    control={control}
                    name="shelfIds"
                    render={({ field }) => <ShelfField value={field.value} onChange={field.onChange} />}
                />
            </CollapsibleFields>
            <EditionFields control={control} />
        </FormBody>
    );
}
