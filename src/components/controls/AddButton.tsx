import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { SHADOWS } from "@/styles/colors";
import { ADD_BUTTON_SIZE, RADII, SCREEN_MARGIN } from "@/styles/layout";

import { Touchable } from "./Touchable";

const useStyles = createStylesHook((colors) => ({
    button: {
        position: "absolute",
        right: SCREEN_MARGIN,
        bottom: SCREEN_MARGIN,
        width: ADD_BUTTON_SIZE,
        height: ADD_BUTTON_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.round,
        backgroundColor: colors.accent,
        boxShadow: SHADOWS.floating,
    },
}));

/** The round floating add button of a tab. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
    return (
        <Touchable label={label} onPress={onPress} style={useStyles().button}>
            <Icon name="add" size={26} color="onAccent" />
        </Touchable>
    );
}
