import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Button } from "@/components/controls/Button";
import { useDiscardGuard } from "@/components/sheet/use-discard-guard";
import { FormBody } from "@/components/ui/FormBody";
import { navigateBack } from "@/components/ui/navigate-back";
import { useShowToast } from "@/context/toast-context";
import { useDraftAutosave } from "@/hooks/journal/use-drafts";
import { useSaveEntry } from "@/hooks/journal/use-entry-actions";
import { createEntryFormSchema, type EntryValues, hasUnsavedChanges } from "@/models/entry-form";
import { ENTRY_KIND_LABELS } from "@/models/journal-labels";
import { playHaptic } from "@/services/haptics";
import type { EditorState } from "@/storage/journal/editor-storage";

import { EditorNotice } from "./EditorNotice";
import { EntryBookField } from "./EntryBookField";
import { NoteDetailFields, QuoteDetailFields } from "./EntryDetailFields";
import { EntryTextField } from "./EntryTextField";

/** Writes or edits a quote, note or review, keeping unsaved input as a draft. `notice` is shown above the fields. */
export function EntryForm({ state, notice }: { state: EditorState; notice?: string }): ReactNode {
    const { kind, entryId, isNew, savedValues, initialValues } = state;
    const showToast = useShowToast();
    const saveEntry = useSaveEntry();
    const form = useForm({ resolver: zodResolver(createEntryFormSchema(kind)), defaultValues: initialValues });
    const { control } = form;
    const values = useWatch({ control }) as EntryValues;
    const isUnsaved = hasUnsavedChanges(values, savedValues);
    const { clearDraft } = useDraftAutosave(entryId, isUnsaved ? { kind, entryId, isNew, values } : null);
    const { disableGuard } = useDiscardGuard(isUnsaved, clearDraft);

    const submitForm = form.handleSubmit((validValues) =>
        saveEntry.run({ kind, entryId, values: validValues }, () => {
            clearDraft();
            disableGuard();
            navigateBack();
            playHaptic();
            showToast({ message: `${ENTRY_KIND_LABELS[kind]} saved` });
        }),
    );

    return (
        <FormBody footer={<Button label="Save" isDisabled={saveEntry.isSuccess} onPress={() => void submitForm()} />}>
            {notice !== undefined && <EditorNotice message={notice} />}
            <EntryBookField form={form} kind={kind} entryId={entryId} />
            <EntryTextField control={control} kind={kind} autoFocus={initialValues.text === ""} />
            {kind === "quote" && <QuoteDetailFields control={control} />}
            {kind === "note" && <NoteDetailFields control={control} />}
        </FormBody>
    );
}
