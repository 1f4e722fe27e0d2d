import type { ReactNode } from "react";

import { SheetHost } from "@/components/sheet/SheetHost";
import { ToastHost } from "@/components/ui/ToastHost";
import { SyncProvider } from "@/context/sync-context";
import { ThemeProvider } from "@/context/theme-context";
import { TodayProvider } from "@/context/today-context";
import { usePersistentStorage } from "@/hooks/library/use-persistent-storage";
import { useReloadOnNavigation } from "@/hooks/library/use-reload-on-navigation";
import { useStartupCleanup } from "@/hooks/library/use-startup-cleanup";
import { useSetting } from "@/hooks/settings/use-settings";

/** The providers that need the open library, around every screen and sheet. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
    const palette = useSetting("palette");
    const theme = useSetting("theme");
    useStartupCleanup();
    useReloadOnNavigation();
    usePersistentStorage();

    return (
        <ThemeProvider palette={palette} mode={theme}>
            <TodayProvider>
                <ToastHost>
                    <SyncProvider>
                        <SheetHost>{children}</SheetHost>
                    </SyncProvider>
                </ToastHost>
            </TodayProvider>
        </ThemeProvider>
    );
}
