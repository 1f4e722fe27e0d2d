import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

// On iOS, expo-network cancels its NWPathMonitor when the last listener is removed, and cannot start it again.
let permanentSubscription: ReturnType<typeof addNetworkStateListener> | undefined;

/** Calls `listener` when the app returns to the foreground or a network connects. Returns the unsubscribe function. */
export function subscribeToResumeEvents(listener: () => void): () => void {
    permanentSubscription ??= addNetworkStateListener(() => undefined);
    const subscriptions = [
        AppState.addEventListener("change", (state) => state === "active" && listener()),
        addNetworkStateListener(({ isConnected }) => isConnected && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
}
