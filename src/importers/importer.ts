import { sql } from "drizzle-orm";

import type { Clock } from "@/services/clock";
import type { CoverStore, StoredCover } from "@/services/cover-store";
import { deleteUnusedCovers } from "@/storage/cover-storage";
import type { Database } from "@/storage/database";
import { createSequentialIdGenerator } from "@/storage/sequential-ids";
import type { Connection } from "@/storage/transaction";
import { toCalendarDate } from "@/utils/dates";

import { ImportRefusedError } from "./import-errors";
import type { ImportFile, ImportOptions } from "./import-file";
import { type ImportSummary, summarizeImport } from "./import-summary";
import type { ImportTask } from "./import-task";
import { type ImportPlan, type ImportRequest, planImport } from "./plan/plan-import";
import { validateCandidates } from "./plan/validate-candidates";
import { writeImportPlan } from "./write-import-plan";

export interface ImportDependencies {
    database: Database;
    coverStore: CoverStore;
    clock: Clock;
    createId: () => string;
    /** Converts an encoded image to a JPEG within the cover size limit. Rejects when it cannot be decoded. */
    createCoverJpeg: (imageBytes: Uint8Array) => Promise<Uint8Array>;
}

export interface ImportPreview {
    request: ImportRequest;
    summary: ImportSummary;
    plan: ImportPlan;
    /** The value of `getLibraryVersion` for which `plan` holds. */
    libraryVersion: number;
}

export interface ImportResult extends ImportSummary {
    coverCount: number;
    /** The number of cover images that could not be decoded. Their books are imported without them. */
    unreadableCoverCount: number;
}

/** Returns a number that grows with every row written on `connection`. */
async function getLibraryVersion(connection: Connection): Promise<number> {
    const [row] = await connection.values<[number]>(sql`select total_changes()`);
    return Number(row?.[0]);
}

/** Parses `file` with `options`, and works out what importing it would do. It writes nothing. */
export async function previewImport(
    { database, clock, createId }: ImportDependencies,
    file: ImportFile,
    options: ImportOptions,
    task: ImportTask,
): Promise<ImportPreview> {
    const now = clock.getTime();
    const parsedFile = await file.parseCandidates({ options, today: toCalendarDate(now), task });
    if (parsedFile.candidates.length === 0 && parsedFile.skippedRows.length === 0) {
        throw new ImportRefusedError("no_rows");
    }
    const request = { ...(await validateCandidates(parsedFile, task)), source: file.source, options };

    const libraryVersion = await getLibraryVersion(database.connection);
    const context = { connection: database.connection, now, createId: createSequentialIdGenerator(createId) };
    const plan = await planImport(context, request, task);
    return { request, summary: summarizeImport(request, plan), plan, libraryVersion };
}

/** Stores the covers of `plan`, adding each to `coverByBookId` at once. Returns the number that were unreadable. */
async function saveCovers(
    { coverStore, createCoverJpeg }: ImportDependencies,
    plan: ImportPlan,
    coverByBookId: Map<string, StoredCover>,
    task: ImportTask,
): Promise<number> {
    const covers = plan.bookChanges.flatMap(({ newBook, changedBook, readCover }) => {
        const book = newBook ?? changedBook;
        return book && readCover ? { bookId: book.id, readCover } : [];
    });
    for (const [index, { bookId, readCover }] of covers.entries()) {
        await task.reportProgress("covers", index / covers.length);
        const [conversion] = await Promise.allSettled([createCoverJpeg(await readCover())]);
        if (conversion.status === "fulfilled") {
            coverByBookId.set(bookId, await coverStore.saveCover(conversion.value));
        }
    }
    return covers.length - coverByBookId.size;
}

/** Imports `preview` in one transaction. After a failure or a cancellation, records and covers are as they were. */
export async function commitImport(
    dependencies: ImportDependencies,
    preview: ImportPreview,
    task: ImportTask,
): Promise<ImportResult> {
    const { database, coverStore } = dependencies;
    const coverByBookId = new Map<string, StoredCover>();
    try {
        return await database.writeInBulk(async (transaction) => {
            // Sync can change the library while the preview is on screen.
            const isPlanCurrent = (await getLibraryVersion(transaction.connection)) === preview.libraryVersion;
            const plan = isPlanCurrent ? preview.plan : await planImport(transaction, preview.request, task);
            const unreadableCoverCount = await saveCovers(dependencies, plan, coverByBookId, task);
            await writeImportPlan(transaction, plan, coverByBookId, task);
            const summary = isPlanCurrent ? preview.summary : summarizeImport(preview.request, plan);
            return { ...summary, coverCount: coverByBookId.size, unreadableCoverCount };
        });
    } catch (error) {
        const savedPaths = [...coverByBookId.values()].map((cover) => cover.coverLocalPath);
        await deleteUnusedCovers(database.connection, coverStore, savedPaths);
        throw error;
    }
}
