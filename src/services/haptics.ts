import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Platform } from "react-native";

/** Plays the light tap that confirms a save, a rating or a scan. */
export function playHaptic(): void {
    if (Platform.OS === "web") {
        return;
    }
    impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) => console.warn("impactAsync failed", error));
}
