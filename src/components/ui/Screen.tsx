import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/controls/IconButton";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { CONTENT_MAX_WIDTHS, MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";

import { AppText } from "./AppText";
import { forwardWheelEvent } from "./forward-wheel-event";
import { navigateBack } from "./navigate-back";

export interface ScreenProps {
    title?: string;
    /** Defaults to a back button; null leaves the side empty. */
    headerLeft?: ReactNode;
    headerRight?: ReactNode;
    /** How many icon buttons wide `headerRight` is. A long title is truncated to leave that room. */
    headerRightButtonCount?: number;
    /** Drawn behind the header and the status bar. */
    background?: ReactNode;
    /** The content's largest width on tablets and the web. */
    width?: keyof typeof CONTENT_MAX_WIDTHS;
    children: ReactNode;
}

const useStyles = createStylesHook((colors) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    column: { flex: 1, width: "100%", alignSelf: "center" },
    header: { minHeight: 52, paddingHorizontal: SPACING.xs + 2, flexDirection: "row", alignItems: "center" },
    side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
    rightSide: { justifyContent: "flex-end" },
    title: { flexShrink: 1 },
}));

/** A screen's frame: the top safe area and the header with its small-caps title. */
export function Screen({
    title,
    headerLeft,
    headerRight,
    headerRightButtonCount = 1,
    background,
    width = "narrow",
    children,
}: ScreenProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const wheelProps = Platform.OS === "web" && { onWheel: forwardWheelEvent };

    return (
        <View style={styles.screen} {...wheelProps}>
            {background}
            <View style={[styles.column, { paddingTop: insets.top, maxWidth: CONTENT_MAX_WIDTHS[width] }]}>
                <View style={styles.header}>
                    <View style={styles.side}>
                        {headerLeft === undefined ? (
                            <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
                        ) : (
                            headerLeft
                        )}
                    </View>
                    {Boolean(title) && (
                        <AppText
                            role="heading"
                            variant="screenTitle"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.4}
                            style={styles.title}
                        >
                            {title}
                        </AppText>
                    )}
                    <View
                        style={[styles.side, styles.rightSide, { minWidth: headerRightButtonCount * MIN_TOUCH_SIZE }]}
                    >
                        {headerRight}
                    </View>
                </View>
                {children}
            </View>
        </View>
    );
}
