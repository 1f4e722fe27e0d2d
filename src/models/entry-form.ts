import { z } from "zod";

import type { CalendarDate } from "@/utils/dates";

import { calendarDateSchema, createTextSchema, MAX_LABEL_LENGTH, MAX_LONG_TEXT_LENGTH } from "./fields";
import type { EntryKind } from "./journal-entry";
import type { Note } from "./note";
import { POSITION_UNITS } from "./position";
import { EMPTY_POSITION_TEXT, parsePositionText, positionTextSchema, toPositionText } from "./position-text";
import { MAX_QUOTE_LENGTH, type Quote, QUOTE_ORIGINS } from "./quote";
import type { RecordInput } from "./records";

export const MAX_ENTRY_LENGTHS: Record<EntryKind, number> = {
    quote: MAX_QUOTE_LENGTH,
    note: MAX_LONG_TEXT_LENGTH,
    review: MAX_LONG_TEXT_LENGTH,
};

/** The entry editor's inputs, valid or not. Each kind uses some of them; `bookId` is "" until a book is chosen. */
export const entryValuesSchema = z.object({
    bookId: z.string(),
    text: z.string(),
    comment: z.string(),
    location: z.string(),
    position: positionTextSchema,
    positionUnit: z.enum(POSITION_UNITS),
    date: calendarDateSchema,
    origin: z.enum(QUOTE_ORIGINS),
});

export type EntryValues = z.infer<typeof entryValuesSchema>;

/** Returns the schema that the inputs of an entry of `kind` must match to be saved. */
export function createEntryFormSchema(kind: EntryKind): typeof entryValuesSchema {
    return entryValuesSchema
        .extend({
            bookId: z.string().min(1, "Choose a book."),
            text: createTextSchema(MAX_ENTRY_LENGTHS[kind]).min(1, `Write the ${kind} first.`),
            comment: createTextSchema(MAX_LONG_TEXT_LENGTH),
            location: createTextSchema(MAX_LABEL_LENGTH),
        })
        .superRefine(({ position, positionUnit }, context) => {
            const { error } = parsePositionText(position, positionUnit);
            if (error) {
                context.addIssue({ code: "custom", path: ["position"], message: error });
            }
        });
}

/** Returns empty inputs dated `today`, overridden by `values`. */
export function createEntryValues(today: CalendarDate, values: Partial<EntryValues> = {}): EntryValues {
    return {
        bookId: "",
        text: "",
        comment: "",
        location: "",
        position: EMPTY_POSITION_TEXT,
        positionUnit: "pages",
        date: today,
        origin: "manual",
        ...values,
    };
}

/** Returns true when leaving would lose something. A new entry with nothing written has nothing to lose. */
export function hasUnsavedChanges(values: EntryValues, savedValues: EntryValues): boolean {
    if (savedValues.text === "") {
        return `${values.text}${values.comment}`.trim() !== "";
    }
    // Parsing gives both objects the same key order.
    return JSON.stringify(entryValuesSchema.parse(values)) !== JSON.stringify(entryValuesSchema.parse(savedValues));
}

/** Returns the inputs that show `quote`. */
export function toQuoteValues({ bookId, text, comment, location, page, origin }: Quote): Partial<EntryValues> {
    const position = toPositionText(page, "pages");
    return { bookId, text, origin, position, comment: comment ?? "", location: location ?? "" };
}

/** Converts valid `values` to the fields of a Quote. */
export function toQuoteFields({
    bookId,
    text,
    comment,
    location,
    position,
    origin,
}: EntryValues): RecordInput<"quote"> {
    const page = parsePositionText(position, "pages").value;
    return { bookId, text, origin, page, comment: comment || null, location: location || null };
}

/** Returns the inputs that show `note`. Without a position it leaves out the unit, which then follows the book. */
export function toNoteValues({ bookId, text, date, position, positionUnit }: Note): Partial<EntryValues> {
    if (position === null) {
        return { bookId, text, date };
    }
    return { bookId, text, date, positionUnit, position: toPositionText(position, positionUnit) };
}

/** Converts valid `values` to the fields of a Note. */
export function toNoteFields({ bookId, text, date, position, positionUnit }: EntryValues): RecordInput<"note"> {
    return { bookId, text, date, positionUnit, position: parsePositionText(position, positionUnit).value };
}
