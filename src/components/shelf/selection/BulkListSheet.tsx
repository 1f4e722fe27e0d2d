import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { TagField } from "@/components/form/TagField";
import { FormSheet } from "@/components/sheet/FormSheet";
import { ShelfField } from "@/components/shelf/ShelfField";
import { useCloseSheet } from "@/context/sheet-context";
import { useBulkEdit } from "@/hooks/shelf/use-bulk-edit";
import type { BookListField } from "@/models/bulk-edit";
import { formatCount } from "@/utils/number-format";

interface BulkListSheetProps {
    field: BookListField;
    bookIds: string[];
    onSaved?: () => void;
}

/** Adds the chosen shelves, genres or tropes to the books with `bookIds`, or removes them. */
export function BulkListSheet({ field, bookIds, onSaved }: BulkListSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const bulkEdit = useBulkEdit(bookIds);
    const [values, setValues] = useState<string[]>([]);
    const countText = formatCount(bookIds.length, "book");
    const isDisabled = values.length === 0 || bulkEdit.isPending;

    function saveEdit(operation: "add" | "remove"): void {
        bulkEdit.run({ field, operation, values }, () => {
            closeSheet();
            onSaved?.();
        });
    }

    return (
        <FormSheet
            title={`${field === "shelfIds" ? "Shelve" : "Tag"} ${countText}`}
            hasUnsavedInput={values.length > 0}
            footer={
                <>
                    <Button
                        label={`Add to ${countText}`}
                        isDisabled={isDisabled}
                        isBusy={bulkEdit.isPending}
                        onPress={() => saveEdit("add")}
                    />
                    <Button
                        label={`Remove from ${countText}`}
                        variant="plain"
                        isDisabled={isDisabled}
                        onPress={() => saveEdit("remove")}
                    />
                </>
            }
        >
            {field === "shelfIds" && <ShelfField value={values} onChange={setValues} />}
            {field === "genres" && <TagField label="Genres" kind="genre" value={values} onChange={setValues} />}
            {field === "tropes" && <TagField label="Tropes" kind="trope" value={values} onChange={setValues} />}
        </FormSheet>
    );
}
