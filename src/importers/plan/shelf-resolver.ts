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

    function resolveShelfId(name: string): string {
        const key = normalizeText(name);
        const existingId = idByKey.get(key);
        if (existingId !== undefined) {
            return existingId;
        }
        const id = createId();
        idByKey.set(key, id);
        newShelves.push({ id, name, sortOrder: firstSortOrder + newShelves.length });
        return id;
    }

    function resolveShelfIds(shelfNames: readonly string[]): string[] {
        const names = shelfNames.map((name) => removeInvalidCharacters(name.slice(0, MAX_SHELF_NAME_LENGTH)).trim());
        return [...new Set(names.filter(Boolean).map(resolveShelfId))];
    }

    return { resolveShelfIds, newShelves };
}
