import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useHideToast } from "@/context/toast-context";
import type { BookSelection } from "@/hooks/shelf/use-book-selection";
import { useBottomInset } from "@/hooks/shelf/use-bottom-inset";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII, SPACING } from "@/styles/layout";

import { useSelectionActions } from "./use-selection-actions";

const useStyles = createStylesHook((colors) => ({
    bar: { margin: SPACING.sm, flexDirection: "row", borderRadius: RADII.card, backgroundColor: colors.accentMuted },
    action: { flex: 1, minHeight: 58, alignItems: "center", justifyContent: "center", gap: 2 },
}));

/** The actions for the selected books, pinned under the list. */
export function SelectionBar({ selection }: { selection: BookSelection }): ReactNode {
    const styles = useStyles();
    const marginBottom = useBottomInset() + SPACING.sm;
    const { actions, isPending } = useSelectionActions(selection);
    const hideToast = useHideToast();

    function startAction(onPress: () => void): void {
        // The previous edit's toast would cover the action's sheet.
        hideToast();
        onPress();
    }

    return (
        <View role="toolbar" aria-label="Selected books" style={[styles.bar, { marginBottom }]}>
            {actions.map(({ label, icon, isDestructive, onPress }) => (
                <Touchable
                    key={label}
                    label={label}
                    disabled={isPending || !selection.selectedIds?.size}
                    style={styles.action}
                    onPress={() => startAction(onPress)}
                >
                    <Icon name={icon} color={isDestructive ? "danger" : "accent"} />
                    <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                        {label}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}
