import { buildRecord } from "@tests/support/factories";
import { TODAY } from "@tests/support/test-device";

import { getChangedFields, parseNames, toBookFields, toBookFormValues, toNewBook } from "./book-form";

const buildValues = (values = {}) => ({ ...toBookFormValues({ title: "Middlemarch" }, TODAY), ...values });

test.each([
    ["Terry Pratchett, Neil Gaiman,", ["Terry Pratchett", "Neil Gaiman"]],
    ["Martin Luther King, Jr., Coretta Scott King", ["Martin Luther King, Jr.", "Coretta Scott King"]],
    ["村上春樹、柴田元幸", ["村上春樹", "柴田元幸"]],
    ["  ", []],
])("parses the names in %j", (text, expectedNames) => {
    expect(parseNames(text)).toEqual(expectedNames);
});

test("converts an ISBN-10 with hyphens to an ISBN-13", () => {
    expect(toBookFields(buildValues({ isbn13: "0-8044-2957-x" })).isbn13).toBe("9780804429573");
});

test("accepts a decimal comma in the series position", () => {
    expect(toBookFields(buildValues({ seriesPosition: "2,5" })).seriesPosition).toBe(2.5);
});

describe("a new book's first Read", () => {
    test("is absent for Want to read", () => {
        expect(toNewBook(buildValues({ rating: 4 })).firstRead).toBeNull();
    });

    test("starts today at the given position for Reading", () => {
        const values = buildValues({ status: "reading", startPosition: { pages: "120", hours: "", minutes: "" } });

        expect(toNewBook(values).firstRead).toEqual({
            outcome: "in_progress",
            format: "print",
            startedAt: TODAY,
            startPos: 120,
        });
    });

    test.each(["2019-03-02", "2019-03", "2019", null])("keeps the finish date %s, with no start date", (finishedAt) => {
        const values = buildValues({ status: "finished", finishedAt });

        expect(toNewBook(values).firstRead).toEqual({ outcome: "finished", format: "print", finishedAt, rating: null });
    });
});

describe("the changed fields", () => {
    const book = buildRecord("book", { authors: ["Eliot, George"], pageCount: 880, runtimeMinutes: 2138 });
    const initialValues = toBookFormValues(book, TODAY);

    test("are empty for an untouched form", () => {
        expect(getChangedFields(initialValues, initialValues)).toEqual({});
    });

    test("leave out an untouched author whose name has a comma", () => {
        expect(getChangedFields(initialValues, { ...initialValues, title: "Romola" })).toEqual({ title: "Romola" });
    });

    test("leave out both lengths when only the format changes", () => {
        expect(getChangedFields(initialValues, { ...initialValues, format: "audio" })).toEqual({ format: "audio" });
    });

    test("include a cleared field as null", () => {
        const values = { ...initialValues, bookLength: { ...initialValues.bookLength, pages: "" } };

        expect(getChangedFields(initialValues, values)).toEqual({ pageCount: null });
    });
});
