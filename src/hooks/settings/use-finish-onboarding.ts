import { type Href, router } from "expo-router";

import type { Settings } from "@/models/settings";

import { useUpdateSettings } from "./use-settings";

/** Returns a function that ends onboarding with `settings` and opens Home, with `nextScreen` above it when given. */
export function useFinishOnboarding(): (settings: Partial<Settings>, nextScreen?: Href) => void {
    const updateSettings = useUpdateSettings();
    return (settings, nextScreen) =>
        updateSettings.run({ ...settings, isOnboarded: true }, () => {
            if (router.canDismiss()) {
                router.dismissAll();
            }
            router.replace("/");
            if (nextScreen) {
                router.push(nextScreen);
            }
        });
}
