import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/context/services-context";
import { useToday } from "@/context/today-context";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { EntryTarget } from "@/models/entry-draft";
import { type EditorState, loadEditorState } from "@/storage/journal/editor-storage";

/** Loads what the editor of `target` starts from, once per mount. The data is null when the entry no longer exists. */
export function useEditorState(target: EntryTarget): UseQueryResult<EditorState | null> {
    const { createId } = useServices();
    const today = useToday();
    const [newEntryId] = useState(() => createId());

    return useLibraryQuery({
        queryKey: ["editorState", newEntryId, target],
        scopes: [],
        loadData: (connection) => loadEditorState(connection, target, { entryId: newEntryId, today }),
    });
}
