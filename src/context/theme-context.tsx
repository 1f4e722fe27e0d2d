import { GluestackUIStyledProvider, Theme as GluestackTheme } from "@gluestack-ui/themed";
import { StatusBar } from "expo-status-bar";
import { createContext, type ReactNode, useEffect, useMemo } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";

import type { PaletteName, ThemeMode } from "@/models/settings";
import { type ColorScheme, getThemeColors, type ThemeColors } from "@/styles/colors";
import { getGluestackThemeName, gluestackConfig } from "@/styles/gluestack-config";

import { useRequiredContext } from "./use-required-context";

interface Theme {
    colors: ThemeColors;
    colorScheme: ColorScheme;
    gluestackThemeName: string;
}

interface ThemeProviderProps {
    palette: PaletteName;
    mode: ThemeMode;
    children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

/** Applies `palette` and `mode` to our components, to gluestack's, and to the system's pickers and keyboard. */
export function ThemeProvider({ palette, mode, children }: ThemeProviderProps): ReactNode {
    const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
    const colorScheme = mode === "system" ? systemScheme : mode;
    const theme = useMemo<Theme>(
        () => ({
            colors: getThemeColors(palette, colorScheme),
            colorScheme,
            gluestackThemeName: getGluestackThemeName(palette, colorScheme),
        }),
        [palette, colorScheme],
    );

    useEffect(() => {
        if (Platform.OS !== "web") {
            Appearance.setColorScheme(mode === "system" ? "unspecified" : mode);
        }
    }, [mode]);

    return (
        <ThemeContext value={theme}>
            <GluestackUIStyledProvider config={gluestackConfig}>
                <GluestackTheme
                    name={theme.gluestackThemeName}
                    style={{ flex: 1, backgroundColor: theme.colors.background }}
                >
                    <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
                    {children}
                </GluestackTheme>
            </GluestackUIStyledProvider>
        </ThemeContext>
    );
}

/** Returns the current colors and color scheme. */
export function useTheme(): Theme {
    return useRequiredContext(ThemeContext, "ThemeProvider");
}
