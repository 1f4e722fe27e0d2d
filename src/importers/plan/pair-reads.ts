import type { ReadFields } from "@/models/read";
import { isDateBefore } from "@/utils/dates";

export type PairingRule<Existing, Incoming> = (existing: Existing, incoming: Incoming) => boolean;

/** Returns true when two Reads have the same outcome, and either no finish dates or ones that agree. */
export function hasSameFinish(first: ReadFields, second: ReadFields): boolean {
    if (first.outcome !== second.outcome) {
        return false;
    }
    if (first.finishedAt === null || second.finishedAt === null) {
        return first.finishedAt === second.finishedAt;
    }
    return !isDateBefore(first.finishedAt, second.finishedAt) && !isDateBefore(second.finishedAt, first.finishedAt);
}

/** Returns true when two Reads have the same outcome, and either one has no finish date. */
export function hasUnknownFinish(first: ReadFields, second: ReadFields): boolean {
    return first.outcome === second.outcome && (first.finishedAt === null || second.finishedAt === null);
}

/** Pairs one book's Reads one-to-one, latest first. Each of `rules` applies to those that earlier rules left. */
export function pairReads<Existing, Incoming>(
    existingReads: readonly Existing[],
    incomingReads: readonly Incoming[],
    rules: readonly PairingRule<Existing, Incoming>[],
): Map<Incoming, Existing> {
    const existingByIncoming = new Map<Incoming, Existing>();
    let unpairedReads = existingReads;
    for (const isPair of existingReads.length > 0 ? rules : []) {
        for (const incoming of incomingReads.filter((read) => !existingByIncoming.has(read)).reverse()) {
            const existing = unpairedReads.findLast((read) => isPair(read, incoming));
            if (existing) {
                existingByIncoming.set(incoming, existing);
                unpairedReads = unpairedReads.filter((read) => read !== existing);
            }
        }
    }
    return existingByIncoming;
}
