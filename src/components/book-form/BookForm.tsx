import type { ReactNode } from "react";
import { type Control, useFormState } from "react-hook-form";

import { FormTextField } from "@/components/form/FormTextField";
import { AppText } from "@/components/ui/AppText";
import { FormBody } from "@/components/ui/FormBody";
import type { BookDetail } from "@/models/book-detail";
import type { BookFormValues } from "@/models/book-form";

import { CoverField } from "./CoverField";
import { EditionFields } from "./EditionFields";
import { FirstReadFields } from "./FirstReadFields";
import { FormatFields } from "./FormatFields";
import { NAMES_INPUT_PROPS } from "./input-props";
import { TagFields } from "./TagFields";

interface BookFormProps {
    control: Control<BookFormValues>;
    /** The book being edited. Null for a new book, whose form also asks for a status. */
    detail: BookDetail | null;
    /** Shown above the fields. */
    notice?: ReactNode;
    buttons: ReactNode;
}

/** Every field of a book, above the pinned `buttons`. */
export function BookForm({ control, detail, notice, buttons }: BookFormProps): ReactNode {
    const { errors } = useFormState({ control });
    const footer = (
        <>
            {Object.keys(errors).length > 0 && (
                <AppText variant="secondary" color="danger" isCentered>
                    Not saved yet. Check the fields marked above.
                </AppText>
            )}
            {buttons}
        </>
    );

    return (
        <FormBody footer={footer}>
            {notice}
            <CoverField control={control} />
            <FormTextField control={control} name="title" label="Title" placeholder="Required" autoCapitalize="words" />
            <FormTextField control={control} name="authors" label="Authors" {...NAMES_INPUT_PROPS} />
            <FormatFields control={control} detail={detail} />
            {detail === null && <FirstReadFields control={control} />}
            <TagFields control={control} />
            <EditionFields control={control} />
        </FormBody>
    );
}
