import { type ReactNode, useState } from "react";

import { ISBN_INPUT_PROPS } from "@/components/book-form/input-props";
import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/form/TextField";
import { FormBody } from "@/components/ui/FormBody";
import { INVALID_ISBN_MESSAGE } from "@/models/book";
import { parseIsbn } from "@/utils/isbn";

interface IsbnEntryProps {
    autoFocus?: boolean;
    onIsbn: (isbn13: string) => void;
    /** Shown under the field, such as why the camera is not in use. */
    children: ReactNode;
}

/** Takes a typed ISBN-10 or ISBN-13, and is empty again after passing it to `onIsbn`. */
export function IsbnEntry({ autoFocus, onIsbn, children }: IsbnEntryProps): ReactNode {
    const [input, setInput] = useState<{ text: string; error?: string }>({ text: "" });

    function submitIsbn(): void {
        const isbn13 = parseIsbn(input.text);
        if (!isbn13) {
            setInput({ ...input, error: INVALID_ISBN_MESSAGE });
            return;
        }
        setInput({ text: "" });
        onIsbn(isbn13);
    }

    return (
        <FormBody footer={<Button label="Find this book" onPress={submitIsbn} />}>
            <TextField
                {...ISBN_INPUT_PROPS}
                label="Type ISBN"
                icon="barcode-outline"
                hint="It's above the barcode, or on the copyright page."
                enterKeyHint="search"
                autoFocus={autoFocus}
                value={input.text}
                error={input.error}
                onChangeText={(text) => setInput({ text })}
                onSubmitEditing={submitIsbn}
            />
            {children}
        </FormBody>
    );
}
