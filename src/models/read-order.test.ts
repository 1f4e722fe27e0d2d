import { buildRecord } from "@tests/support/factories";

import { orderReads } from "./read-order";

function buildFinishedRead(finishedAt) {
    return buildRecord("read", { outcome: "finished", finishedAt });
}

test("sorts dated reads around an undated one", () => {
    const reads = orderReads(["2024-05-01", null, "2019"].map(buildFinishedRead));

    expect(reads.map((read) => read.finishedAt)).toEqual(["2019", null, "2024-05-01"]);
});

test("puts the open read last", () => {
    const reads = orderReads([buildRecord("read"), buildFinishedRead(null)]);

    expect(reads.map((read) => read.outcome)).toEqual(["finished", "in_progress"]);
});

test("does not count a read after an unfinished one as a re-read", () => {
    const reads = orderReads([buildRecord("read", { outcome: "dnf" }), buildFinishedRead(null)]);

    expect(reads.map((read) => read.isReread)).toEqual([false, false]);
});

test("orders a read finished in an unknown month by its start date", () => {
    const reread = buildRecord("read", { outcome: "finished", startedAt: "2026-06-01", finishedAt: "2026" });

    const reads = orderReads([buildFinishedRead("2026-03-01"), reread]);

    expect(reads.map((read) => read.finishedAt)).toEqual(["2026-03-01", "2026"]);
});
