import { Mutex } from "async-mutex";

import { type Settings, settingsSchema } from "@/models/settings";
import type { KeyValueStore } from "@/services/key-value-store";

const SETTINGS_KEY = "deckle.settings";

export interface SettingsStore {
    getSettings: () => Settings;
    /** Persists `changes`, then notifies subscribers. When it rejects, the settings are unchanged. */
    updateSettings: (changes: Partial<Settings>) => Promise<void>;
    subscribe: (listener: () => void) => () => void;
}

/** Loads the settings from `keyValueStore` and keeps them in memory. */
export async function openSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
    const mutex = new Mutex();
    const listeners = new Set<() => void>();
    let settings = settingsSchema.parse(JSON.parse((await keyValueStore.getItem(SETTINGS_KEY)) ?? "{}"));

    async function saveChanges(changes: Partial<Settings>): Promise<void> {
        const nextSettings = { ...settings, ...changes };
        await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(nextSettings));
        settings = nextSettings;
        listeners.forEach((listener) => listener());
    }

    return {
        getSettings: () => settings,
        updateSettings: (changes) => mutex.runExclusive(() => saveChanges(changes)),
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
