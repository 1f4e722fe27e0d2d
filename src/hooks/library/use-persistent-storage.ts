import { useEffect } from "react";

import { useSetting } from "@/hooks/settings/use-settings";
import { requestPersistentStorage } from "@/services/persistent-storage";

/** Requests persistent storage once per launch. It waits for onboarding, because Firefox shows a prompt. */
export function usePersistentStorage(): void {
    const isOnboarded = useSetting("isOnboarded");

    useEffect(() => {
        if (isOnboarded) {
            requestPersistentStorage().catch((error: unknown) =>
                console.warn("Persistent storage request failed", error),
            );
        }
    }, [isOnboarded]);
}
