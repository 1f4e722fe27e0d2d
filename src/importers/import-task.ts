import { splitIntoBatches } from "@/utils/collections";
import { yieldToEventLoop } from "@/utils/event-loop";

export type ImportStep =
    "reading" | "parsing" | "validating" | "indexing" | "matching" | "merging" | "covers" | "saving";

export interface ImportProgress {
    step: ImportStep;
    /** The completed part of `step`, from 0 to 1. */
    fraction: number;
}

/** Connects a long operation to the screen that started it. */
export interface ImportTask {
    /** Yields to the event loop when the time slice is used up. Throws an ImportCancelledError after a cancellation. */
    reportProgress: (step: ImportStep, fraction: number) => Promise<void>;
}

export class ImportCancelledError extends Error {
    override name = "ImportCancelledError";
}

const TIME_SLICE_MS = 80;
const PROGRESS_INTERVAL_MS = 300;
const BATCH_SIZE = 100;

/** Returns a task that `signal` cancels. It calls `onProgress` at most once per PROGRESS_INTERVAL_MS. */
export function createImportTask(signal?: AbortSignal, onProgress?: (progress: ImportProgress) => void): ImportTask {
    let sliceStartTime = Date.now();
    let progressTime = 0;
    return {
        reportProgress: async (step, fraction) => {
            if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
                if (Date.now() - progressTime >= PROGRESS_INTERVAL_MS) {
                    progressTime = Date.now();
                    onProgress?.({ step, fraction });
                }
                await yieldToEventLoop();
                sliceStartTime = Date.now();
            }
            if (signal?.aborted) {
                throw new ImportCancelledError(`Import cancelled: step=${step}`);
            }
        },
    };
}

/** Calls `processItem` on each of `items` in order, reporting the progress of `step` between batches. */
export async function processItems<Item>(
    task: ImportTask,
    step: ImportStep,
    items: readonly Item[],
    processItem: (item: Item, index: number) => void,
): Promise<void> {
    for (const [batchIndex, batch] of splitIntoBatches(items, BATCH_SIZE).entries()) {
        const offset = batchIndex * BATCH_SIZE;
        await task.reportProgress(step, offset / items.length);
        batch.forEach((item, index) => processItem(item, offset + index));
    }
}
