import { useState } from "react";

import { useLibrary } from "@/context/library-context";
import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { useAction } from "@/hooks/library/use-action";
import { ImportRefusedError } from "@/importers/import-errors";
import { getDefaultOptions, type ImportFile, type ImportOptions } from "@/importers/import-file";
import { ImportCancelledError, type ImportProgress } from "@/importers/import-task";
import { commitImport, type ImportPreview, type ImportResult, previewImport } from "@/importers/importer";
import { openImportFile } from "@/importers/open-import-file";
import { UserFacingError } from "@/models/user-facing-error";
import { createCoverJpeg } from "@/services/cover-image";
import { type PickedFile, pickFile } from "@/services/file-picker";
import { getFreeByteCount } from "@/services/free-space";
import { playHaptic } from "@/services/haptics";
import { openSqliteFile } from "@/services/sqlite-file";

import { useImportTask } from "./use-import-task";

export interface PreviewState {
    stage: "preview";
    file: ImportFile;
    /** The reader's latest choices. They differ from those of `preview` while it is being recomputed. */
    options: ImportOptions;
    preview: ImportPreview;
}

export interface RefusedState {
    stage: "refused";
    fileName: string;
    message: string;
    isDeckleBackup: boolean;
}

type ImportState =
    | { stage: "source" }
    | { stage: "reading"; fileName: string }
    | RefusedState
    | PreviewState
    | { stage: "saving"; preview: ImportPreview }
    | { stage: "result"; result: ImportResult };

interface ImportFlow {
    state: ImportState;
    progress: ImportProgress;
    chooseFile: () => void;
    changeOptions: (changes: Partial<ImportOptions>) => void;
    confirmImport: () => void;
    cancelTask: () => void;
    returnToSources: () => void;
}

function getFailureState(error: unknown, fileName: string): ImportState {
    if (error instanceof ImportCancelledError) {
        return { stage: "source" };
    }
    if (error instanceof UserFacingError) {
        const isDeckleBackup = error instanceof ImportRefusedError && error.reason === "deckle_backup";
        return { stage: "refused", fileName, message: error.message, isDeckleBackup };
    }
    console.warn("Reading the import file failed", error);
    const message = "Deckle couldn’t open this file. If it’s in cloud storage, download it first, then try again.";
    return { stage: "refused", fileName, message, isDeckleBackup: false };
}

/** Drives an import from picking a file, through its preview, to the result. */
export function useImportFlow(): ImportFlow {
    const { database } = useLibrary();
    const { coverStore, clock, createId } = useServices();
    const dependencies = { database, coverStore, clock, createId, createCoverJpeg };
    const showToast = useShowToast();
    const { progress, startTask, cancelTask } = useImportTask();
    const [state, setState] = useState<ImportState>({ stage: "source" });

    async function readFile(pickedFile: PickedFile): Promise<PreviewState> {
        const task = startTask();
        const freeByteCount = await getFreeByteCount();
        const file = await openImportFile(pickedFile, { openSqliteFile, freeByteCount }, task);
        const options = getDefaultOptions(file.source);
        return { stage: "preview", file, options, preview: await previewImport(dependencies, file, options, task) };
    }

    const chooseAction = useAction(async () => {
        const pickedFile = await pickFile();
        if (pickedFile) {
            setState({ stage: "reading", fileName: pickedFile.name });
            setState(await readFile(pickedFile).catch((error: unknown) => getFailureState(error, pickedFile.name)));
        }
    }, "Couldn’t open that file. Try again.");

    const confirmAction = useAction(async () => {
        if (state.stage !== "preview") {
            return;
        }
        setState({ stage: "saving", preview: state.preview });
        const result = await commitImport(dependencies, state.preview, startTask()).catch((error: unknown) => {
            setState(state);
            const isCancelled = error instanceof ImportCancelledError;
            throw isCancelled ? new UserFacingError("Import cancelled. Nothing was changed.") : error;
        });
        playHaptic();
        setState({ stage: "result", result });
    }, "Couldn’t import. Nothing was changed.");

    function changeOptions(changes: Partial<ImportOptions>): void {
        if (state.stage !== "preview") {
            return;
        }
        const options = { ...state.options, ...changes };
        setState({ ...state, options });
        previewImport(dependencies, state.file, options, startTask()).then(
            (preview) => setState({ ...state, options, preview }),
            (error: unknown) => {
                // A cancelled preview has been replaced by a newer one, which sets the state.
                if (!(error instanceof ImportCancelledError)) {
                    console.warn("Updating the import preview failed", error);
                    setState({ ...state, options: state.preview.request.options });
                    showToast({ message: "Couldn’t change that. Try again." });
                }
            },
        );
    }

    function returnToSources(): void {
        cancelTask();
        setState({ stage: "source" });
    }

    return {
        state,
        progress,
        chooseFile: () => chooseAction.run(),
        changeOptions,
        confirmImport: () => confirmAction.run(),
        cancelTask,
        returnToSources,
    };
}
