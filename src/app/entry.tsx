import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EntryEditor } from "@/components/journal/EntryEditor";
import { ENTRY_KINDS } from "@/models/journal-entry";

export default function EntryScreen(): ReactNode {
    const params = useLocalSearchParams<{ kind?: string; entryId?: string; bookId?: string }>();
    const kind = ENTRY_KINDS.find((entryKind) => entryKind === params.kind) ?? "note";
    return <EntryEditor target={{ kind, entryId: params.entryId, bookId: params.bookId }} />;
}
