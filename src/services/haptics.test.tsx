import { impactAsync, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";

import { playHaptic } from "./haptics";

test("plays the platform's own touch feedback", () => {
    const [playFeedback, expectedType] =
        Platform.OS === "android" ? [performAndroidHapticsAsync, "virtual-key"] : [impactAsync, "light"];

    playHaptic();

    expect(playFeedback).toHaveBeenCalledWith(expectedType);
});
