import { groupReviewCopies } from "./review-deadline";

function listGroupedIds(reviewCopies) {
    const groups = groupReviewCopies(
        reviewCopies.map((reviewCopy) => ({ reviewCopy })),
        "2026-06-17",
    );
    return groups.flatMap(({ copies }) => copies.map(({ reviewCopy }) => reviewCopy.id));
}

test("orders posted copies by postedAt, latest first, regardless of dueAt", () => {
    const reviewCopies = [
        { id: "a", state: "posted", dueAt: "2026-01-01", postedAt: "2026-04-01" },
        { id: "b", state: "posted", dueAt: "2026-02-01", postedAt: "2026-06-01" },
        { id: "c", state: "posted", dueAt: "2026-03-01", postedAt: "2026-02-01" },
    ];

    expect(listGroupedIds(reviewCopies)).toEqual(["b", "a", "c"]);
});

test("keeps the order of pending copies within a group", () => {
    const reviewCopies = [
        { id: "a", state: "pending", dueAt: "2026-01-01", postedAt: null },
        { id: "b", state: "pending", dueAt: "2026-02-01", postedAt: null },
    ];

    expect(listGroupedIds(reviewCopies)).toEqual(["a", "b"]);
});
