import { randomUUID } from "node:crypto";

import { createSequentialIdGenerator } from "./sequential-ids";

test("replaces the end of a UUID by a counter", () => {
    const createId = createSequentialIdGenerator(() => "1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed");

    expect([createId(), createId()]).toEqual([
        "1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd0000",
        "1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd0001",
    ]);
});

test("repeats no id when the counter overflows", () => {
    const createId = createSequentialIdGenerator(randomUUID);

    expect(new Set(Array.from({ length: 70_000 }, createId)).size).toBe(70_000);
});
