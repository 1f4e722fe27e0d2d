import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";

/** Plays the light tap that confirms a save, a rating or a scan. */
export function playHaptic(): void {
    if (Platform.OS === "web") {
        return;
    }
    // On Android, impactAsync drives the vibration motor directly. Virtual_Key is system feedback on every API level.
    const feedback =
        Platform.OS === "android"
            ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
            : impactAsync(ImpactFeedbackStyle.Light);
    feedback.catch((error: unknown) => console.warn("Haptic feedback failed", error));
}
