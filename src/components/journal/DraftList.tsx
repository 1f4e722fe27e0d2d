import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { EntryDraft } from "@/models/entry-draft";
import { createExcerpt } from "@/models/journal-text";

import { navigateToEntry } from "./entry-navigation";

/** The entries that were left unfinished when the app closed. Each opens in the editor. */
export function DraftList({ drafts }: { drafts: EntryDraft[] }): ReactNode {
    return (
        <RowGroup>
            {drafts.map(({ kind, entryId, values }) => (
                <ListRow
                    key={entryId}
                    icon="create-outline"
                    title={createExcerpt(values.text.trim() || values.comment.trim() || "No text yet")}
                    subtitle={`Unfinished ${kind}`}
                    onPress={() => navigateToEntry({ kind, entryId })}
                />
            ))}
        </RowGroup>
    );
}
