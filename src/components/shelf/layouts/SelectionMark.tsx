import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII } from "@/styles/layout";

export const SELECTION_MARK_SIZE = 24;

const useStyles = createStylesHook((colors) => ({
    mark: {
        width: SELECTION_MARK_SIZE,
        height: SELECTION_MARK_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.round,
        borderWidth: 1.5,
        borderColor: colors.textMuted,
        backgroundColor: colors.surface,
    },
    selectedMark: { borderColor: colors.surface, backgroundColor: colors.accent },
}));

/** The round checkbox that a book shows while books are being selected. */
export function SelectionMark({ isSelected, style }: { isSelected: boolean; style?: StyleProp<ViewStyle> }): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.mark, isSelected && styles.selectedMark, style]}>
            {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
        </View>
    );
}
