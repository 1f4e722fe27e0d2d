import type { ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";

import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends TextFieldProps {
    value: string;
    onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 200;

/** A search input whose placeholder is its `label`, with a clear button. */
export function SearchField(props: SearchFieldProps): ReactNode {
    const { label, value, onChangeText } = props;
    return (
        <TextField
            isLabelHidden
            icon="search-outline"
            placeholder={label}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_QUERY_LENGTH}
            trailing={
                value !== "" && (
                    <IconButton
                        icon="close-circle"
                        label="Clear search"
                        color="textMuted"
                        onPress={() => onChangeText("")}
                    />
                )
            }
            {...props}
        />
    );
}
