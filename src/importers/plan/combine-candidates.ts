import type { BookStatus } from "@/models/book";
import { orderReads } from "@/models/read-order";
import { deduplicateLabels } from "@/utils/text";

import type { Candidate, CandidateAnnotation, CandidateRead } from "../candidate";
import { pickMissingFields } from "./empty-fields";
import { hasSameFinish, hasUnknownFinish, pairReads } from "./pair-reads";

const STATUS_PRIORITY: (BookStatus | null)[] = ["reading", "paused", "finished", "dnf", "want", null];

function combineReads(reads: readonly CandidateRead[], otherReads: readonly CandidateRead[]): CandidateRead[] {
    const otherByRead = pairReads(otherReads, reads, [hasSameFinish, hasUnknownFinish]);
    const pairedReads = new Set(otherByRead.values());
    const filledReads = reads.map((read) => ({ ...read, ...pickMissingFields(read, otherByRead.get(read) ?? read) }));
    return orderReads([...otherReads.filter((read) => !pairedReads.has(read)), ...filledReads]);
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
