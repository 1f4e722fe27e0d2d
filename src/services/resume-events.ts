import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** Calls `listener` when the app returns to the foreground or a network connects. Returns the unsubscribe function. */
export function subscribeToResumeEvents(listener: () => void): () => void {
    const subscriptions = [
        AppState.addEventListener("change", (state) => state === "active" && listener()),
        addNetworkStateListener(({ isConnected }) => isConnected && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
}
