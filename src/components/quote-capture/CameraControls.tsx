import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TextButton } from "@/components/controls/TextButton";
import { Touchable } from "@/components/controls/Touchable";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII, SCREEN_MARGIN, SPACING } from "@/styles/layout";

interface CameraControlsProps {
    isShutterDisabled: boolean;
    onTakePhoto: () => void;
    onChoosePhoto: () => void;
    onType: () => void;
}

/** The height under the viewfinder, without the bottom safe area. */
export const CAMERA_CONTROLS_HEIGHT = 112;

const useStyles = createStylesHook((colors) => ({
    row: {
        minHeight: CAMERA_CONTROLS_HEIGHT,
        paddingHorizontal: SCREEN_MARGIN,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
    },
    side: { flex: 1 },
    shutter: { padding: SPACING.xs, borderRadius: RADII.round, borderWidth: 3, borderColor: colors.accent },
    shutterCenter: { width: 58, height: 58, borderRadius: RADII.round, backgroundColor: colors.accent },
}));

/** The shutter, between the two other ways to enter a quote. */
export function CameraControls({
    isShutterDisabled,
    onTakePhoto,
    onChoosePhoto,
    onType,
}: CameraControlsProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.row, { marginBottom: insets.bottom }]}>
            <View style={styles.side}>
                <TextButton label="Photos" icon="images-outline" onPress={onChoosePhoto} />
            </View>
            <Touchable label="Take photo" disabled={isShutterDisabled} onPress={onTakePhoto} style={styles.shutter}>
                <View style={styles.shutterCenter} />
            </Touchable>
            <View style={styles.side}>
                <TextButton label="Type it" icon="text-outline" onPress={onType} />
            </View>
        </View>
    );
}
