import type { BookStatus } from "@/models/book";
import { getPositionUnit } from "@/models/position";
import { findOpenRead, orderReads } from "@/models/read-order";
import { deduplicateLabels } from "@/utils/text";

import type { Candidate, CandidateAnnotation, CandidateRead } from "../candidate";
import { pickMissingFields } from "./empty-fields";
import { hasSameFinish, hasUnknownFinish, type PairingRule, pairReads } from "./pair-reads";

const STATUS_PRIORITY: (BookStatus | null)[] = ["reading", "paused", "finished", "dnf", "want", null];

// A pair keeps the format of `read`, so the Sessions of `other` must already be in its unit.
const PAIRING_RULES = [hasSameFinish, hasUnknownFinish].map(
    (rule): PairingRule<CandidateRead, CandidateRead> =>
        (other, read) =>
            rule(other, read) &&
            (other.sessions.length === 0 || getPositionUnit(other.format) === getPositionUnit(read.format)),
);

function combineReadPair(read: CandidateRead, other: CandidateRead | undefined): CandidateRead {
    if (!other) {
        return read;
    }
    const sessionTimes = new Set(read.sessions.map((session) => session.createdAt));
    const otherSessions = other.sessions.filter((session) => !sessionTimes.has(session.createdAt));
    const sessions = [...read.sessions, ...otherSessions].sort((first, second) => first.createdAt - second.createdAt);
    return { ...read, ...pickMissingFields(read, other), sessions };
}

function combineReads(reads: readonly CandidateRead[], otherReads: readonly CandidateRead[]): CandidateRead[] {
    const otherByRead = pairReads(otherReads, reads, PAIRING_RULES);
    const pairedReads = new Set(otherByRead.values());
    const filledReads = reads.map((read) => combineReadPair(read, otherByRead.get(read)));
    // A book has at most one open Read, so a second one in the other unit is closed.
    const unpairedReads = otherReads
        .filter((read) => !pairedReads.has(read))
        .map((read): CandidateRead =>
            read.outcome === "in_progress" && findOpenRead(reads) ? { ...read, outcome: "dnf" } : read,
        );
    return orderReads([...unpairedReads, ...filledReads]);
}

function combineAnnotations(first: CandidateAnnotation[], second: CandidateAnnotation[]): CandidateAnnotation[] {
    const getContent = ({ text, comment }: CandidateAnnotation): string => `${text}\n${comment ?? ""}`;
    const contents = new Set(first.map(getContent));
    return [...first, ...second.filter((annotation) => !contents.has(getContent(annotation)))];
}

function combinePair(primary: Candidate, other: Candidate): Candidate {
    return {
        ...primary,
        fields: {
            ...primary.fields,
            ...pickMissingFields(primary.fields, other.fields),
            moods: deduplicateLabels([...primary.fields.moods, ...other.fields.moods]),
            narrators: deduplicateLabels([...primary.fields.narrators, ...other.fields.narrators]),
        },
        createdAt: primary.createdAt ?? other.createdAt,
        shelfNames: [...new Set([...primary.shelfNames, ...other.shelfNames])],
        reads: combineReads(primary.reads, other.reads),
        quotes: combineAnnotations(primary.quotes, other.quotes),
        notes: combineAnnotations(primary.notes, other.notes),
        readCover: primary.readCover ?? other.readCover,
    };
}

/** Combines the one or more `candidates` of a book. The one with the most active status supplies the fields. */
export function combineCandidates(candidates: readonly Candidate[]): Candidate {
    return [...candidates]
        .sort((first, second) => STATUS_PRIORITY.indexOf(first.status) - STATUS_PRIORITY.indexOf(second.status))
        .reduce(combinePair);
}
