import { router } from "expo-router";

/** Returns to the previous screen, or to Home when this one was opened from a link. */
export function navigateBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace("/");
    }
}
