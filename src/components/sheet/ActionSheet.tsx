import type { ReactNode } from "react";

import { Icon, type IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useCloseSheet } from "@/context/sheet-context";

import { Sheet } from "./Sheet";

export interface SheetAction {
    label: string;
    icon?: IconName;
    isSelected?: boolean;
    isDestructive?: boolean;
    onPress: () => void;
}

export interface ActionSheetProps {
    title: string;
    actions: SheetAction[];
}

/** A short list of actions. It closes before it calls the chosen one. */
export function ActionSheet({ title, actions }: ActionSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    return (
        <Sheet title={title}>
            <RowGroup>
                {actions.map(({ label, icon, isSelected, isDestructive, onPress }) => (
                    <ListRow
                        key={label}
                        title={label}
                        accessibilityLabel={isSelected ? `${label} ✓` : label}
                        icon={icon}
                        isDestructive={isDestructive}
                        hasChevron={false}
                        trailing={isSelected && <Icon name="checkmark" color="accent" />}
                        onPress={() => {
                            closeSheet();
                            onPress();
                        }}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}
