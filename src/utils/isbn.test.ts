import { parseIsbn } from "./isbn";

test.each([
    ["978-1-61775-588-0", "9781617755880"],
    ["0-8044-2957-x", "9780804429573"],
])("parses %s", (text, expectedIsbn) => {
    expect(parseIsbn(text)).toBe(expectedIsbn);
});

test.each(["9781617755881", "0785342657883", "0804429571", ""])("rejects %p", (text) => {
    expect(parseIsbn(text)).toBeNull();
});
