import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from "@react-navigation/native";
import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { useTheme } from "@/context/theme-context";

import { DocumentStyle } from "./DocumentStyle";
import { STACK_OPTIONS } from "./stack-options";

/** The root navigator in the current theme. Screens draw their own headers with `Screen`. */
export function RootStack(): ReactNode {
    const { colors, colorScheme } = useTheme();
    useEffect(() => hideSplashScreen(), []);

    const navigationTheme = {
        ...DefaultTheme,
        dark: colorScheme === "dark",
        colors: {
            primary: colors.accent,
            background: colors.background,
            card: colors.surface,
            text: colors.text,
            border: colors.border,
            notification: colors.danger,
        },
    };

    return (
        <NavigationThemeProvider value={navigationTheme}>
            <DocumentStyle />
            <Stack screenOptions={STACK_OPTIONS} />
        </NavigationThemeProvider>
    );
}
