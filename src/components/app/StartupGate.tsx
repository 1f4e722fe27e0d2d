import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";

import { LibraryProvider } from "@/context/library-context";
import { useLibraryStartup } from "@/hooks/library/use-library-startup";

import { FailureNotice } from "./FailureNotice";
import { StandaloneNotice } from "./StandaloneNotice";

/** Renders `children` once the fonts and the library are ready. The splash screen shows until then. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
    const [areFontsLoaded, fontError] = useFonts({
        Literata_600SemiBold,
        Literata_400Regular_Italic,
        ...Ionicons.font,
    });
    const { state, retryStartup } = useLibraryStartup();

    if (state.status === "loading" || !(areFontsLoaded || fontError)) {
        return null;
    }
    if (state.status === "blocked") {
        return (
            <StandaloneNotice
                icon="browsers-outline"
                title="Deckle is open in another tab"
                message="Your library can be open in one tab at a time. Close the other tab and this one will carry on."
            />
        );
    }
    if (state.status === "failed") {
        return (
            <FailureNotice
                title="Your library didn't open"
                message="Nothing has been deleted. Free up some storage or restart your device, then try again. Don't reinstall Deckle: that would remove your books."
                error={state.error}
                onRetry={retryStartup}
            />
        );
    }
    return <LibraryProvider library={state.library}>{children}</LibraryProvider>;
}
