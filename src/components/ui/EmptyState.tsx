import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII, SPACING } from "@/styles/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
    title: string;
    message: string;
    icon?: IconName;
    /** A picture in place of `icon`, such as a CoverFan. */
    illustration?: ReactNode;
    /** The buttons for the next action. */
    children?: ReactNode;
}

const useStyles = createStylesHook((colors) => ({
    container: { width: "100%", maxWidth: 420, alignSelf: "center", paddingVertical: SPACING.xl, gap: SPACING.sm },
    picture: { alignSelf: "center", marginBottom: SPACING.sm },
    iconBadge: { padding: SPACING.xl - 2, borderRadius: RADII.round, backgroundColor: colors.accentMuted },
    message: { maxWidth: 360, alignSelf: "center", paddingHorizontal: SPACING.lg },
    actions: { marginTop: SPACING.sm, gap: SPACING.md },
}));

/** Says why there is nothing to show, and offers the next action. Also serves errors and denied permissions. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.container}>
            <View style={[styles.picture, icon && styles.iconBadge]}>
                {icon ? <Icon name={icon} size={32} color="accent" /> : illustration}
            </View>
            <AppText role="heading" aria-level={2} variant={illustration ? "display" : "heading"} isCentered>
                {title}
            </AppText>
            <AppText color="textMuted" isCentered style={styles.message}>
                {message}
            </AppText>
            {Boolean(children) && <View style={styles.actions}>{children}</View>}
        </View>
    );
}
