import { useLocalValue, useSetLocalValue } from "@/hooks/library/use-local-value";
import { useOptimisticValue } from "@/hooks/library/use-optimistic-value";
import type { BookFormat } from "@/models/book";
import type { EntryMode } from "@/models/position-text";
import { getEntryModeValue } from "@/storage/entry-mode-storage";

interface EntryModeState {
    /** Undefined until the stored mode has been read. */
    mode: EntryMode | undefined;
    changeMode: (mode: EntryMode) => void;
}

/** Returns the entry mode last chosen for `format`. `initialMode` overrides it until `changeMode` is called. */
export function useEntryMode(format: BookFormat, initialMode?: EntryMode): EntryModeState {
    const { data: storedMode, isPending } = useLocalValue(getEntryModeValue(format));
    const storeMode = useSetLocalValue(getEntryModeValue(format));
    const [mode, changeMode] = useOptimisticValue<EntryMode>(storedMode ?? undefined, storeMode.run, initialMode);

    return { mode: mode ?? (isPending ? undefined : "absolute"), changeMode };
}
