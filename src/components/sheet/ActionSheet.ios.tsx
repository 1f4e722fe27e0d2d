import { type ReactNode, useEffect } from "react";
import { ActionSheetIOS } from "react-native";

import { useCloseSheet } from "@/context/sheet-context";

import type { ActionSheetProps } from "./ActionSheet";

/** Presents the system action sheet. It closes before it calls the chosen action. */
export function ActionSheet({ title, actions }: ActionSheetProps): ReactNode {
    const closeSheet = useCloseSheet();

    useEffect(() => {
        ActionSheetIOS.showActionSheetWithOptions(
            {
                title,
                options: [...actions.map(({ label, isSelected }) => (isSelected ? `${label} ✓` : label)), "Cancel"],
                cancelButtonIndex: actions.length,
                destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
            },
            (buttonIndex) => {
                closeSheet();
                actions[buttonIndex]?.onPress();
            },
        );
    }, [title, actions, closeSheet]);

    return null;
}
