import fc from "fast-check";

import { BOOK_FORMATS, BOOK_PACES, BOOK_STATUSES, HEAT_LEVELS, PUBLISHER_TYPES } from "@/models/book";
import { POSITION_UNITS } from "@/models/position";
import { QUOTE_ORIGINS } from "@/models/quote";
import { READ_OUTCOMES } from "@/models/read";
import { parseRecords, RECORD_TYPES } from "@/models/records";
import { REVIEW_COPY_STATES } from "@/models/review-copy";
import { putRecords } from "@/storage/record-writes";
import { addCalendarDays } from "@/utils/dates";
import { dumpLibrary, exportDevice, restoreDevice } from "@tests/support/backups";
import { createTestDevice } from "@tests/support/test-device";

// Ids come from a small set, so that children often refer to a book and sometimes to none.
const id = fc.constantFrom("a", "b", "c", "007", "__proto__");
const fragment = fc.oneof(
    fc.string({ unit: "binary", maxLength: 2 }),
    fc.constantFrom('"', "\\", "'", "\r\n", "\u2028", "=", "[]", "null", "1e3", "%s"),
);
const text = fc
    .array(fragment, { minLength: 1, maxLength: 6 })
    .map((fragments) => fragments.join(""))
    .filter((value) => /[^\s\0]/.test(value));
const labels = fc.array(text, { maxLength: 3 });
const timestamp = fc.integer({ min: 0, max: 4_000_000_000_000 });
const date = fc.nat(20_000).map((dayCount) => addCalendarDays("1980-01-01", dayCount));
const partialDate = fc.tuple(date, fc.constantFrom(4, 7, 10)).map(([value, length]) => value.slice(0, length));
const position = fc.integer({ min: 1, max: 99_999 });
const rating = fc.option(fc.nat(20).map((quarterCount) => quarterCount / 4));
const childFields = { bookId: id, importKey: fc.option(fc.string()) };

const METADATA_FIELDS = {
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
    changeId: fc.uuid(),
    deleted: fc.boolean(),
    unknownFields: fc.option(fc.record({ futureField: fc.oneof(text, labels, fc.boolean(), fc.constant(null)) })),
};

const FIELDS_BY_TYPE = {
    book: {
        title: text,
        authors: labels,
        narrators: labels,
        format: fc.constantFrom(...BOOK_FORMATS),
        status: fc.constantFrom(...BOOK_STATUSES),
        pageCount: fc.option(position),
        runtimeMinutes: fc.option(position),
        isbn13: fc.option(fc.constant("9780140432145")),
        asin: fc.option(text),
        coverUrl: fc.option(text),
        coverBytes: fc.option(fc.uint8Array({ minLength: 1 })),
        genres: labels,
        tropes: labels,
        moods: labels,
        heat: fc.constantFrom(null, ...HEAT_LEVELS),
        pace: fc.constantFrom(null, ...BOOK_PACES),
        shelfIds: fc.uniqueArray(id),
        seriesName: fc.option(text),
        seriesPosition: fc.option(fc.nat(10_000).map((hundredths) => hundredths / 100)),
        publisher: fc.option(text),
        publisherType: fc.constantFrom(...PUBLISHER_TYPES),
        publicationYear: fc.option(fc.integer({ min: 1, max: 2100 })),
        isOwned: fc.boolean(),
        isErased: fc.boolean(),
    },
    read: {
        ...childFields,
        readIndex: fc.nat(5),
        outcome: fc.constantFrom(...READ_OUTCOMES),
        format: fc.constantFrom(...BOOK_FORMATS),
        startedAt: fc.option(partialDate),
        finishedAt: fc.option(partialDate),
        startPos: position,
        rating,
        narrationRating: rating,
        review: fc.option(text),
        isReread: fc.boolean(),
    },
    session: { ...childFields, readId: id, date, toPos: position, minutes: fc.option(fc.nat(1440)) },
    shelf: { name: text, sortOrder: fc.integer() },
    reviewCopy: {
        bookId: id,
        source: text,
        receivedAt: fc.option(date),
        dueAt: date,
        postedAt: fc.option(date),
        postedWhere: labels,
        state: fc.constantFrom(...REVIEW_COPY_STATES),
    },
    quote: {
        ...childFields,
        text,
        page: fc.option(position),
        location: fc.option(text),
        comment: fc.option(text),
        origin: fc.constantFrom(...QUOTE_ORIGINS),
    },
    note: {
        ...childFields,
        date,
        position: fc.option(position),
        positionUnit: fc.constantFrom(...POSITION_UNITS),
        text,
    },
    goal: { year: fc.integer({ min: 1, max: 9999 }), targetBookCount: fc.integer({ min: 1, max: 9999 }) },
    readerCard: {
        handle: text,
        genres: labels,
        moods: labels,
        coverBookIds: fc.array(fc.option(id), { minLength: 3, maxLength: 3 }),
        style: text,
    },
};

function generateRecords(type) {
    const record = fc.record({ ...METADATA_FIELDS, ...FIELDS_BY_TYPE[type] });
    return fc.uniqueArray(record, { selector: (fields) => fields.id, maxLength: 4 });
}

const library = fc.record(Object.fromEntries(RECORD_TYPES.map((type) => [type, generateRecords(type)])));

async function createDeviceWithLibrary(fieldsByType) {
    const device = await createTestDevice();
    await device.database.write(async (transaction) => {
        for (const type of RECORD_TYPES) {
            for (const { coverBytes, ...fields } of fieldsByType[type]) {
                const cover = coverBytes && (await device.services.coverStore.saveCover(coverBytes));
                await putRecords(transaction, type, parseRecords(type, [{ ...fields, ...cover }]), "local");
            }
        }
    });
    return device;
}

test("export then restore returns any library unchanged", async () => {
    const property = fc.asyncProperty(library, fc.constantFrom("merge", "replace"), async (fieldsByType, mode) => {
        const source = await createDeviceWithLibrary(fieldsByType);
        const target = await createTestDevice();

        await restoreDevice(target, await exportDevice(source), { mode, shouldUndelete: true });

        expect(await dumpLibrary(target)).toEqual(await dumpLibrary(source));
    });

    await fc.assert(property, { seed: 20260617, numRuns: 100 });
});
