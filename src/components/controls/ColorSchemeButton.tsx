import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";
import { useUpdateSettings } from "@/hooks/settings/use-settings";

import { IconButton } from "./IconButton";

/** The header button that switches between light and dark. */
export function ColorSchemeButton(): ReactNode {
    const isDark = useTheme().colorScheme === "dark";
    const updateSettings = useUpdateSettings();
    return (
        <IconButton
            icon={isDark ? "sunny-outline" : "moon-outline"}
            label={isDark ? "Switch to light mode" : "Switch to dark mode"}
            onPress={() => updateSettings.run({ theme: isDark ? "light" : "dark" })}
        />
    );
}
