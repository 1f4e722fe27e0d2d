import type { RecordInput } from "@/models/records";
import { MAX_SHELF_NAME_LENGTH, type Shelf } from "@/models/shelf";
import { normalizeText, removeInvalidCharacters } from "@/utils/text";

import type { PlanContext } from "./book-changes";

interface ShelfResolver extends Pick<PlanContext, "resolveShelfIds"> {
    /** The shelves that `resolveShelfIds` has planned so far. */
    newShelves: RecordInput<"shelf">[];
}

/** Returns a resolver that reuses `libraryShelves`, ignoring case, accents and hyphens. Long names are truncated. */
export function createShelfResolver(libraryShelves: readonly Shelf[], createId: () => string): ShelfResolver {
    const liveShelves = libraryShelves.filter((shelf) => !shelf.deleted);
    const idByKey = new Map(liveShelves.map((shelf) => [normalizeText(shelf.name), shelf.id]));
    const firstSortOrder = liveShelves.reduce((next, shelf) => Math.max(next, shelf.sortOrder + 1), 0);
    const newShelves: RecordInput<"shelf">[] = [];
    const idByImportedName = new Map<string, string | null>();

    function planShelf(name: string): string {
        const id = createId();
        idByKey.set(normalizeText(name), id);
        newShelves.push({ id, name, sortOrder: firstSortOrder + newShelves.length });
        return id;
    }

    function resolveShelfId(importedName: string): string | null {
        if (!idByImportedName.has(importedName)) {
            const name = removeInvalidCharacters(importedName.slice(0, MAX_SHELF_NAME_LENGTH)).trim();
            idByImportedName.set(importedName, name ? (idByKey.get(normalizeText(name)) ?? planShelf(name)) : null);
        }
        return idByImportedName.get(importedName) ?? null;
    }

    function resolveShelfIds(shelfNames: readonly string[]): string[] {
        return [...new Set(shelfNames.map(resolveShelfId))].filter((id) => id !== null);
    }

    return { resolveShelfIds, newShelves };
}
