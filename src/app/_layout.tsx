import type { ErrorBoundaryProps } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { enableScreens } from "react-native-screens";

import { AppProviders } from "@/components/app/AppProviders";
import { FailureNotice } from "@/components/app/FailureNotice";
import { RootStack } from "@/components/app/RootStack";
import { StartupGate } from "@/components/app/StartupGate";

void preventAutoHideAsync();

// On web this is off by default, which leaves inactive tabs in the layout and in the keyboard's focus order.
if (Platform.OS === "web") {
    enableScreens();
}

/** Shown by expo-router when a screen throws while rendering. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
    return (
        <FailureNotice
            title="Something went wrong"
            message="Everything you saved is still in your library."
            error={error}
            onRetry={() => void retry()}
        />
    );
}

export default function RootLayout(): ReactNode {
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <StartupGate>
                    <AppProviders>
                        <RootStack />
                    </AppProviders>
                </StartupGate>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
