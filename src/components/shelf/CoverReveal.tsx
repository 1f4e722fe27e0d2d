import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { BookCover } from "@/components/cover/BookCover";
import { Icon } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { BookCoverFields } from "@/models/book";
import { SPACING } from "@/styles/layout";

const COVER_WIDTH = 140;

const FLIP_TIMING = { duration: 650 };

const useStyles = createStylesHook((colors) => ({
    container: { alignItems: "center", gap: SPACING.lg },
    card: { ...StyleSheet.absoluteFillObject, borderRadius: 6, backgroundColor: colors.accentMuted },
    leftCard: { transform: [{ translateX: -44 }, { rotate: "-10deg" }, { scale: 0.88 }] },
    rightCard: { transform: [{ translateX: 44 }, { rotate: "10deg" }, { scale: 0.88 }] },
    cardBack: { alignItems: "center", justifyContent: "center", backgroundColor: colors.accent },
    caption: { gap: 2 },
}));

/** Turns a face-down card into the cover of `book` on mount, then fades in `children`. Reduced motion skips both. */
export function CoverReveal({ book, children }: { book: BookCoverFields; children: ReactNode }): ReactNode {
    const styles = useStyles();
    const progress = useSharedValue(0);
    useEffect(() => progress.set(withTiming(1, FLIP_TIMING)), [progress]);

    // The card turns edge-on, where its back disappears, and then turns to the front again.
    const flipStyle = useAnimatedStyle(() => ({
        transform: [{ scaleX: Math.abs(Math.cos(progress.get() * Math.PI)) }],
    }));
    const backStyle = useAnimatedStyle(() => ({ opacity: progress.get() < 0.5 ? 1 : 0 }));
    const captionStyle = useAnimatedStyle(() => ({ opacity: interpolate(progress.get(), [0.5, 1], [0, 1], "clamp") }));

    return (
        <View style={styles.container}>
            <View>
                <View style={[styles.card, styles.leftCard]} />
                <View style={[styles.card, styles.rightCard]} />
                <Animated.View style={flipStyle}>
                    <BookCover book={book} width={COVER_WIDTH} />
                    <Animated.View style={[styles.card, styles.cardBack, backStyle]}>
                        <Icon name="sparkles" size={44} color="onAccent" />
                    </Animated.View>
                </Animated.View>
            </View>
            <Animated.View style={[styles.caption, captionStyle]}>{children}</Animated.View>
        </View>
    );
}
