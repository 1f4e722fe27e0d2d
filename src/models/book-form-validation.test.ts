import { buildRecord } from "@tests/support/factories";
import { TODAY } from "@tests/support/test-device";

import { toBookFormValues } from "./book-form";
import { createBookFormSchema } from "./book-form-validation";

const toPagesText = (pages) => ({ pages, hours: "", minutes: "" });

function getErrors(values, detail = null) {
    const initialValues = toBookFormValues(detail?.book ?? { title: "Middlemarch" }, TODAY);
    const issues = createBookFormSchema(detail).safeParse({ ...initialValues, ...values }).error?.issues ?? [];
    return Object.fromEntries(issues.map((issue) => [issue.path.join("."), issue.message]));
}

function buildDetail(pageCount, toPos) {
    return {
        book: buildRecord("book", { pageCount }),
        reads: [buildRecord("read")],
        sessions: [buildRecord("session", { toPos })],
    };
}

test("accepts a title alone", () => {
    expect(getErrors({})).toEqual({});
});

test.each([
    ["title", "Enter the book's title.", "  "],
    ["title", "Keep this to 1,000 characters or fewer.", "a".repeat(1001)],
    ["authors", "Keep this to 200 characters or fewer.", "a".repeat(201)],
    ["isbn13", "That isn't a valid ISBN. Check the digits.", "9781617755881"],
    ["seriesPosition", "Enter a number, such as 2 or 2.5.", "two"],
    ["publicationYear", "Enter a whole number from 1 to 2100.", "20199"],
    ["bookLength", "Use whole numbers only.", toPagesText("3.5")],
    ["bookLength", "Enter more than 0, or leave this empty.", toPagesText("0")],
])("refuses %s with %j", (field, expectedMessage, value) => {
    expect(getErrors({ [field]: value })).toEqual({ [field]: expectedMessage });
});

test("reports a missing title together with other errors", () => {
    expect(Object.keys(getErrors({ title: "", isbn13: "1" }))).toEqual(["title", "isbn13"]);
});

test("refuses a starting position past the typed length", () => {
    const values = { status: "reading", bookLength: toPagesText("200"), startPosition: toPagesText("201") };

    expect(getErrors(values)).toEqual({ startPosition: "This book is only 200 pages long." });
});

test("ignores an input that the format hides", () => {
    expect(getErrors({ format: "audio", bookLength: toPagesText("many") })).toEqual({});
});

test("refuses a length below the logged position", () => {
    expect(getErrors({ bookLength: toPagesText("299") }, buildDetail(400, 300))).toHaveProperty("bookLength");
});

test("accepts a length equal to the logged position", () => {
    expect(getErrors({ bookLength: toPagesText("300") }, buildDetail(400, 300))).toEqual({});
});

test("accepts an unchanged length that is below the logged position", () => {
    expect(getErrors({ title: "Romola" }, buildDetail(250, 300))).toEqual({});
});
