import { decodeUtf8 } from "./utf8";

test("drops a byte order mark", () => {
    expect(decodeUtf8(Buffer.from("\ufeffBrontë"))).toBe("Brontë");
});

test("throws on bytes that are not UTF-8", () => {
    expect(() => decodeUtf8(Buffer.from("Brontë sisters", "latin1"))).toThrow();
});
