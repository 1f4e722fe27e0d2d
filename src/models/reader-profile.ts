import type { z } from "zod";

import { readerCardSchema } from "./reader-card";

/** The fields of the Reader Card that its editor changes. */
export const readerProfileSchema = readerCardSchema.pick({
    handle: true,
    genres: true,
    moods: true,
    coverBookIds: true,
});

export type ReaderProfile = z.infer<typeof readerProfileSchema>;

/** One book id per cover slot; null is an empty slot. */
export type CoverBookIds = ReaderProfile["coverBookIds"];

/** Slots run left to right, and the middle one is drawn in front. */
export const FRONT_SLOT_INDEX = 1;

/** Returns the books of the filled `slots`, the front one first. */
export function orderSlotBooks<Item>(slots: readonly (Item | null)[]): Item[] {
    const [leftBook, frontBook, rightBook] = slots;
    return [frontBook, leftBook, rightBook].filter((book) => book !== null && book !== undefined);
}

/** Puts `bookId` in the slot at `slotIndex`; null empties it. A book that is already in another slot swaps with it. */
export function assignCoverSlot(bookIds: CoverBookIds, slotIndex: number, bookId: string | null): CoverBookIds {
    const replacedId = bookIds[slotIndex] ?? null;
    return bookIds.map((currentId, index) => {
        if (index === slotIndex) {
            return bookId;
        }
        return currentId !== null && currentId === bookId ? replacedId : currentId;
    });
}
