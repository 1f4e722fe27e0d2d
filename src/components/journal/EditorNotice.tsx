import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII, SPACING } from "@/styles/layout";

const useStyles = createStylesHook((colors) => ({
    notice: {
        padding: SPACING.md,
        flexDirection: "row",
        gap: SPACING.sm,
        borderRadius: RADII.control,
        backgroundColor: colors.accentMuted,
    },
    message: { flex: 1 },
}));

/** One line of explanation at the top of the entry editor. */
export function EditorNotice({ message }: { message: string }): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.notice}>
            <Icon name="information-circle-outline" size={18} color="accent" />
            <AppText variant="secondary" color="accent" style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}
