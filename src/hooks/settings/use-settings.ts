import { useSyncExternalStore } from "react";

import { useLibrary } from "@/context/library-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import type { Settings } from "@/models/settings";

/** Returns the current settings. */
export function useSettings(): Settings {
    const { settingsStore } = useLibrary();
    return useSyncExternalStore(settingsStore.subscribe, settingsStore.getSettings);
}

/** Returns the action that saves changes to the settings. */
export function useUpdateSettings(): Action<Partial<Settings>> {
    return useAction(useLibrary().settingsStore.updateSettings, "Couldn't save that setting.");
}
