import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { CoverFan } from "@/components/cover/CoverFan";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import type { BookCoverFields } from "@/models/book";
import { RADII, SPACING } from "@/styles/layout";

const VARIANT_COLORS = {
    primary: { background: "accent", foreground: "onAccent" },
    secondary: { background: "accentMuted", foreground: "accent" },
} as const;

interface CoverBannerProps {
    title: string;
    subtitle: string;
    icon: IconName;
    variant: keyof typeof VARIANT_COLORS;
    books: readonly BookCoverFields[];
    onPress: () => void;
}

export const COVER_BANNER_HEIGHT = 76;

const styles = StyleSheet.create({
    banner: {
        minHeight: COVER_BANNER_HEIGHT,
        paddingHorizontal: SPACING.lg - 2,
        paddingVertical: SPACING.sm,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.md,
        borderRadius: RADII.card,
    },
    text: { flex: 1 },
});

/** A full-width button with a fan of covers beside its text. */
export function CoverBanner({ title, subtitle, icon, variant, books, onPress }: CoverBannerProps): ReactNode {
    const { background, foreground } = VARIANT_COLORS[variant];
    const backgroundColor = useTheme().colors[background];

    return (
        <Touchable label={`${title}, ${subtitle}`} onPress={onPress} style={[styles.banner, { backgroundColor }]}>
            {books.length > 0 && <CoverFan books={books} coverWidth={32} />}
            <View style={styles.text}>
                <AppText variant="title" color={foreground} maxFontSizeMultiplier={1.5}>
                    {title}
                </AppText>
                <AppText variant="secondary" color={foreground}>
                    {subtitle}
                </AppText>
            </View>
            <Icon name={icon} size={20} color={foreground} />
        </Touchable>
    );
}
