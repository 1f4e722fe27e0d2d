import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ComponentProps, type ReactNode, useEffect } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { ThemeProvider } from "@/context/theme-context";

/** A full-screen EmptyState in the default palette, for when the settings and the library are unavailable. */
export function StandaloneNotice(props: ComponentProps<typeof EmptyState>): ReactNode {
    useEffect(() => hideSplashScreen(), []);
    return (
        <ThemeProvider palette="parchment" mode="system">
            <ScrollBody contentContainerStyle={{ justifyContent: "center" }}>
                <EmptyState {...props} />
            </ScrollBody>
        </ThemeProvider>
    );
}
