import type { ReactNode } from "react";

import { Icon, type IconName } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { ColorName } from "@/styles/colors";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII } from "@/styles/layout";

import { Touchable } from "./Touchable";

interface IconButtonProps {
    icon: IconName;
    label: string;
    color?: ColorName;
    /** Gives it the background and height of a secondary Button, to sit beside one. */
    isFilled?: boolean;
    isDisabled?: boolean;
    onPress: () => void;
}

const useStyles = createStylesHook((colors) => ({
    button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
    filled: {
        minWidth: CONTROL_HEIGHT,
        minHeight: CONTROL_HEIGHT,
        borderRadius: RADII.control,
        backgroundColor: colors.accentMuted,
    },
}));

/** A button that shows only an icon. */
export function IconButton({ icon, label, color, isFilled, isDisabled, onPress }: IconButtonProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, isFilled && styles.filled]}
        >
            <Icon name={icon} color={color ?? (isFilled ? "accent" : "text")} />
        </Touchable>
    );
}
