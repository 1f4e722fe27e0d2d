import type { ReactNode } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { Field } from "@/components/form/Field";
import { useOpenSheet } from "@/context/sheet-context";
import { useShelves } from "@/hooks/shelf/use-shelves";
import { toggleItem } from "@/utils/toggle-item";

import { ShelfNameSheet } from "./ShelfNameSheet";

interface ShelfFieldProps {
    /** Shelf ids. An id that names no shelf is kept and not shown. */
    value: string[];
    onChange: (shelfIds: string[]) => void;
}

/** Chooses any number of custom shelves. A shelf created here is chosen at once. */
export function ShelfField({ value, onChange }: ShelfFieldProps): ReactNode {
    const openSheet = useOpenSheet();
    const { data: shelves = [], isError } = useShelves();

    return (
        <Field label="Shelves" error={isError ? "Your shelves didn't load." : undefined}>
            <ChipRow>
                {shelves.map(({ id, name }) => (
                    <Chip
                        key={id}
                        role="checkbox"
                        label={name}
                        isSelected={value.includes(id)}
                        onPress={() => onChange(toggleItem(value, id))}
                    />
                ))}
                <Chip
                    icon="add"
                    label="New shelf"
                    onPress={() => openSheet(<ShelfNameSheet onSaved={(shelfId) => onChange([...value, shelfId])} />)}
                />
            </ChipRow>
        </Field>
    );
}
