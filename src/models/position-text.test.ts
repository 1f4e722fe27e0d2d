import { EMPTY_POSITION_TEXT, parsePositionText, parseRelativePositionText } from "./position-text";

test.each(["-5", "1.5", "12a", "1e3"])("refuses %s as a page", (pages) => {
    expect(parsePositionText({ ...EMPTY_POSITION_TEXT, pages }, "pages").error).toBe("Use whole numbers only.");
});

test("counts empty hours as zero", () => {
    expect(parsePositionText({ ...EMPTY_POSITION_TEXT, minutes: "90" }, "minutes")).toEqual({ value: 90 });
});

test("refuses a percentage above 100", () => {
    expect(parseRelativePositionText({ ...EMPTY_POSITION_TEXT, pages: "101" }, "pages", 400).value).toBeNull();
});

test("refuses more time left than the runtime", () => {
    expect(parseRelativePositionText({ ...EMPTY_POSITION_TEXT, hours: "11" }, "minutes", 600).isPastEnd).toBe(true);
});
