import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { navigateBack } from "@/components/ui/navigate-back";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useEditorState } from "@/hooks/journal/use-editor-state";
import type { EntryTarget } from "@/models/entry-draft";

import { EntryForm } from "./EntryForm";

const DRAFT_NOTICE = "This is your draft from last time. It isn't saved yet.";

/** The whole screen that writes or edits `target`. `notice` is shown unless a draft was restored. */
export function EntryEditor({ target, notice }: { target: EntryTarget; notice?: string }): ReactNode {
    const query = useEditorState(target);
    const isNew = query.data?.isNew ?? target.entryId === undefined;

    return (
        <Screen title={`${isNew ? "New" : "Edit"} ${target.kind}`}>
            <QueryView query={query} skeleton={<BookRowsSkeleton rowCount={1} coverWidth={34} />}>
                {(state) =>
                    state ? (
                        <EntryForm state={state} notice={state.isDraftRestored ? DRAFT_NOTICE : notice} />
                    ) : (
                        <ScrollBody>
                            <EmptyState
                                icon="create-outline"
                                title={`This ${target.kind} is gone`}
                                message="It was deleted, perhaps on another device."
                            >
                                <Button label="Go back" variant="secondary" onPress={navigateBack} />
                            </EmptyState>
                        </ScrollBody>
                    )
                }
            </QueryView>
        </Screen>
    );
}
