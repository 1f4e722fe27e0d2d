import { statSync } from "node:fs";
import path from "node:path";

import { BOOK_STATUSES } from "@/models/book";
import { UserFacingError } from "@/models/user-facing-error";

import { describeLibrary } from "./import/describe-library";
import { createMemoryLibrary, openLocalFile, runImport } from "./import/node-importer";

async function printPreview(fileArgument: string | undefined): Promise<void> {
    if (fileArgument === undefined) {
        throw new UserFacingError("Usage: npm run -s import:preview -- FILE");
    }
    // npm runs scripts in the project root, and passes the caller's directory in INIT_CWD.
    const filePath = path.resolve(process.env.INIT_CWD ?? ".", fileArgument);
    if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
        throw new UserFacingError(`File not found: ${filePath}`);
    }

    const library = await createMemoryLibrary();
    const importTime = library.clock.getTime();
    const result = await runImport(library, await openLocalFile(filePath));
    const books = await describeLibrary(library.database.connection, importTime);
    const report = {
        source: result.source,
        bookCount: books.length,
        bookCountByStatus: Object.fromEntries(
            BOOK_STATUSES.map((status) => [status, books.filter((book) => book.status === status).length]),
        ),
        finishedReadCount: result.finishedReadCount,
        sessionCount: result.sessionCount,
        highlightCount: result.highlightCount,
        skippedCount: result.skippedRows.length,
        books,
    };
    console.log(JSON.stringify(report, null, 2));

    for (const { rowNumber, reason } of result.skippedRows) {
        console.warn(`Skipped row ${rowNumber}: ${reason}`);
    }
    for (const { rowNumber, field } of result.omittedFields) {
        console.warn(`Omitted an invalid value in row ${rowNumber}: ${field}`);
    }
    if (result.ambiguousDate !== null) {
        console.warn(`Ambiguous dates such as ${result.ambiguousDate} were read in the order of the system locale.`);
    }
    if (result.unreadableCells.length > 0) {
        console.warn(
            `Unreadable dates and numbers were left empty: ${[...new Set(result.unreadableCells)].join(", ")}`,
        );
    }
}

printPreview(process.argv[2]).catch((error: unknown) => {
    console.error(error instanceof UserFacingError ? error.message : error);
    process.exitCode = 1;
});
