import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { EntryDraft } from "@/models/entry-draft";
import { createExcerpt } from "@/models/journal-text";

import { navigateToDraft } from "./entry-navigation";

/** The entries that were left unfinished when the app closed. */
export function DraftList({ drafts }: { drafts: EntryDraft[] }): ReactNode {
    return (
        <RowGroup>
            {drafts.map((draft) => (
                <ListRow
                    key={draft.entryId}
                    icon="create-outline"
                    title={createExcerpt(draft.values.text.trim() || draft.values.comment.trim() || "No text yet")}
                    subtitle={`Unfinished ${draft.kind}`}
                    onPress={() => navigateToDraft(draft)}
                />
            ))}
        </RowGroup>
    );
}
