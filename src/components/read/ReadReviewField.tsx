import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { FormTextField } from "@/components/form/FormTextField";
import type { ReadFormValues } from "@/models/read-form";

/** A Read's review. */
export function ReadReviewField({ control }: { control: Control<ReadFormValues> }): ReactNode {
    return (
        <FormTextField
            control={control}
            name="review"
            label="Review"
            placeholder="What stayed with you?"
            multiline
            inputStyle={{ minHeight: 148 }}
        />
    );
}
