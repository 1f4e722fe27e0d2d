import { useSyncExternalStore } from "react";

import { useLibrary } from "@/context/library-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import type { Settings } from "@/models/settings";

/** Returns the current settings. */
export function useSettings(): Settings {
    const { settingsStore } = useLibrary();
    return useSyncExternalStore(settingsStore.subscribe, settingsStore.getSettings);
}

/** Returns the setting `key`. A change to another setting, such as the time of a sync, renders nothing. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
    const { settingsStore } = useLibrary();
    return useSyncExternalStore(settingsStore.subscribe, () => settingsStore.getSettings()[key]);
}

/** Returns the action that saves changes to the settings. */
export function useUpdateSettings(): Action<Partial<Settings>> {
    return useAction(useLibrary().settingsStore.updateSettings, "Couldn't save that setting.");
}
