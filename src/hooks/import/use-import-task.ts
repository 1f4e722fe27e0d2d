import { useEffect, useRef, useState } from "react";

import { createImportTask, type ImportProgress, type ImportTask } from "@/importers/import-task";

const INITIAL_PROGRESS: ImportProgress = { step: "reading", fraction: 0 };

interface ImportTaskControl {
    progress: ImportProgress;
    /** Cancels the running task, if any, and returns a new one. */
    startTask: () => ImportTask;
    cancelTask: () => void;
}

/** Tracks the one running import task. Leaving the screen cancels it. */
export function useImportTask(): ImportTaskControl {
    const [progress, setProgress] = useState(INITIAL_PROGRESS);
    const abortController = useRef<AbortController | null>(null);

    useEffect(() => () => abortController.current?.abort(), []);

    function cancelTask(): void {
        abortController.current?.abort();
    }

    function startTask(): ImportTask {
        cancelTask();
        abortController.current = new AbortController();
        setProgress(INITIAL_PROGRESS);
        return createImportTask(abortController.current.signal, setProgress);
    }

    return { progress, startTask, cancelTask };
}
