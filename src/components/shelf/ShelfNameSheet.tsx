import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/form/TextField";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useSaveShelfName } from "@/hooks/shelf/use-shelves";
import { MAX_SHELF_NAME_LENGTH, type Shelf } from "@/models/shelf";
import { playHaptic } from "@/services/haptics";

interface ShelfNameSheetProps {
    /** The shelf to rename. Without it, the sheet creates one. */
    shelf?: Pick<Shelf, "id" | "name">;
    onSaved?: (shelfId: string) => void;
}

/** Names a new shelf, or renames one. */
export function ShelfNameSheet({ shelf, onSaved }: ShelfNameSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const saveShelfName = useSaveShelfName();
    const initialName = shelf?.name ?? "";
    const [name, setName] = useState(initialName);
    const [error, setError] = useState<string>();

    function changeName(text: string): void {
        setName(text);
        setError(undefined);
    }

    function saveName(): void {
        saveShelfName.run({ shelfId: shelf?.id, name }, (result) => {
            if ("nameError" in result) {
                setError(result.nameError);
                return;
            }
            playHaptic();
            closeSheet();
            onSaved?.(result.shelfId);
        });
    }

    return (
        <FormSheet
            title={shelf ? "Rename shelf" : "New shelf"}
            hasUnsavedInput={name.trim() !== initialName}
            footer={<Button label={shelf ? "Save name" : "Create shelf"} onPress={saveName} />}
        >
            <TextField
                label="Shelf name"
                placeholder="Book club, Summer reads…"
                hint={`Up to ${MAX_SHELF_NAME_LENGTH} characters.`}
                enterKeyHint="done"
                submitBehavior="submit"
                autoFocus
                value={name}
                error={error}
                onChangeText={changeName}
                onSubmitEditing={saveName}
            />
        </FormSheet>
    );
}
