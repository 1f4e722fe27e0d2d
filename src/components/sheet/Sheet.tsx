import { type ReactNode, useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/controls/IconButton";
import { useAnnouncement } from "@/components/form/use-announcement";
import { AppText } from "@/components/ui/AppText";
import { useCloseSheet } from "@/context/sheet-context";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { useIsWideLayout } from "@/hooks/theme/use-is-wide-layout";
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { ModalLayer } from "./ModalLayer";
import { SheetScrollView } from "./SheetScrollView";

export interface SheetProps {
    title: string;
    /** Replaces the visible title, which remains the sheet's accessible name. */
    header?: ReactNode;
    /** Buttons pinned under the scrolling content. */
    footer?: ReactNode;
    /** False when `children` holds its own list. The sheet then takes the full height. */
    isScrollable?: boolean;
    /** Called on a backdrop tap, a swipe down, Android back or Escape. Defaults to closing the sheet. */
    onDismiss?: () => void;
    children?: ReactNode;
}

const ENTRY_OFFSET = 48;
const DISMISS_DISTANCE = 64;
const SLIDE_TIMING = { duration: 160 };

const useStyles = createStylesHook((colors) => ({
    backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.backdrop },
    frame: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
    dialogFrame: { justifyContent: "center", alignItems: "center", paddingBottom: SPACING.xl },
    panel: {
        flexShrink: 1,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        backgroundColor: colors.background,
    },
    dialogPanel: {
        width: 460,
        maxHeight: 760,
        paddingTop: SPACING.md,
        borderRadius: RADII.sheet,
        borderWidth: 1,
        borderColor: colors.border,
    },
    fill: { flex: 1 },
    header: { padding: SCREEN_MARGIN, paddingVertical: SPACING.sm, gap: SPACING.md },
    dialogHeader: { paddingRight: MIN_TOUCH_SIZE + SPACING.md },
    closeButton: { position: "absolute", top: 0, right: SPACING.xs },
    handle: { width: 36, height: 5, alignSelf: "center", borderRadius: RADII.round, backgroundColor: colors.border },
    content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs, gap: SPACING.md },
    footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, gap: SPACING.sm },
}));

/** A bottom sheet, or a dialog in wide layouts. Mount the component that renders it with `useOpenSheet`. */
export function Sheet({ title, header, footer, isScrollable = true, onDismiss, children }: SheetProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isDialog = useIsWideLayout();
    const closeSheet = useCloseSheet();
    const dismissSheet = onDismiss ?? closeSheet;
    const paddingBottom = Math.max(SPACING.lg, isDialog ? 0 : insets.bottom);
    useAnnouncement(title);

    const offset = useSharedValue(ENTRY_OFFSET);
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
    useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

    const swipeGesture = Gesture.Pan()
        .enabled(!isDialog)
        .activeOffsetY(SPACING.sm)
        .runOnJS(true)
        .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
            offset.set(withTiming(0, SLIDE_TIMING));
            if (event.translationY > DISMISS_DISTANCE) {
                dismissSheet();
            }
        });

    return (
        <>
            <View style={styles.backdrop} />
            <ModalLayer keyboardOverlap={paddingBottom - SPACING.lg} onDismiss={dismissSheet}>
                <View style={[styles.frame, isDialog && styles.dialogFrame, { paddingTop: insets.top + SPACING.xl }]}>
                    <Pressable
                        role="button"
                        aria-label="Close"
                        aria-hidden={isDialog}
                        tabIndex={isDialog ? -1 : 0}
                        onPress={dismissSheet}
                        style={StyleSheet.absoluteFill}
                    />
                    <Animated.View
                        role="dialog"
                        aria-label={title}
                        style={[
                            styles.panel,
                            isDialog && styles.dialogPanel,
                            !isScrollable && styles.fill,
                            { paddingBottom },
                            slideStyle,
                        ]}
                    >
                        <GestureDetector gesture={swipeGesture}>
                            <View style={[styles.header, isDialog && styles.dialogHeader]}>
                                {!isDialog && <View style={styles.handle} />}
                                {header ?? (
                                    <AppText role="heading" aria-level={2} variant="heading" numberOfLines={3}>
                                        {title}
                                    </AppText>
                                )}
                                {isDialog && (
                                    <View style={styles.closeButton}>
                                        <IconButton
                                            icon="close"
                                            label="Close"
                                            color="textMuted"
                                            onPress={dismissSheet}
                                        />
                                    </View>
                                )}
                            </View>
                        </GestureDetector>
                        {isScrollable ? (
                            <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
                        ) : (
                            <View style={[styles.fill, styles.content]}>{children}</View>
                        )}
                        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
                    </Animated.View>
                </View>
            </ModalLayer>
        </>
    );
}
