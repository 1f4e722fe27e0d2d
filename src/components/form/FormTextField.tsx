import type { ReactNode } from "react";
import { type Control, Controller, type FieldPathByValue, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
}

/** A TextField bound to the string field `name` of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
    return (
        <Controller
            control={control}
            name={name}
            render={({ field, fieldState }) => (
                <TextField
                    ref={field.ref}
                    value={field.value}
                    error={fieldState.error?.message}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                    {...props}
                />
            )}
        />
    );
}
