import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";
import { CONTROL_HEIGHT, RADII, SPACING } from "@/styles/layout";

import type { CalendarInputProps } from "./CalendarInput";

/** The browser's date input. It reports an empty string while the date is incomplete. */
export function CalendarInput({ value, maxDate, onChange }: CalendarInputProps): ReactNode {
    const { colors, colorScheme } = useTheme();
    return (
        <input
            type="date"
            aria-label="Date"
            value={value}
            max={maxDate}
            onChange={(event) => onChange(event.target.value)}
            style={{
                height: CONTROL_HEIGHT,
                paddingInline: SPACING.md,
                border: "none",
                borderRadius: RADII.control,
                font: "16px system-ui",
                color: colors.text,
                backgroundColor: colors.surfaceMuted,
                colorScheme,
            }}
        />
    );
}
