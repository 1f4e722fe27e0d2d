import { useState } from "react";

import { useLocalValue, useSetLocalValue } from "@/hooks/library/use-local-value";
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
    const [chosenMode, setChosenMode] = useState(initialMode);

    function changeMode(mode: EntryMode): void {
        setChosenMode(mode);
        storeMode.run(mode);
    }

    return { mode: chosenMode ?? storedMode ?? (isPending ? undefined : "absolute"), changeMode };
}
