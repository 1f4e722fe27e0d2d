import { assignCoverSlot } from "./reader-profile";

test("fills one slot and leaves the others", () => {
    expect(assignCoverSlot(["emma", null, null], 2, "passing")).toEqual(["emma", null, "passing"]);
});

test("swaps two slots when the book is already on the card", () => {
    expect(assignCoverSlot(["emma", "passing", null], 1, "emma")).toEqual(["passing", "emma", null]);
});

test("empties a slot without moving its book to another empty one", () => {
    expect(assignCoverSlot(["emma", null, null], 0, null)).toEqual([null, null, null]);
});
