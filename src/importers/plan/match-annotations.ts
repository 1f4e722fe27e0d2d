import { groupByKey } from "@/utils/collections";
import { hashText, removeInvalidCharacters } from "@/utils/text";

import { createAnnotationIndex, isSamePassage } from "../annotation-index";
import type { CandidateAnnotation } from "../candidate";
import { collapseWhitespace } from "../values/text-values";
import { createFingerprint } from "./import-keys";
import { splitText } from "./split-text";

type AnnotationContent = Omit<CandidateAnnotation, "createdAt">;

/** A stored Quote or Note, or its tombstone. */
export type StoredAnnotation = AnnotationContent & {
    id: string;
    createdAt: number;
    deleted: boolean;
    importKey: string | null;
};

/** An imported annotation, or one part of it when it is too long for one record. */
export type AnnotationPart = AnnotationContent & { createdAt: number; importKey: string; partIndex: number };

interface AnnotationMatches {
    newParts: AnnotationPart[];
    changedAnnotations: (AnnotationContent & { id: string; importKey: string })[];
}

function createImportKey({ text, comment, location }: AnnotationContent): string {
    return [createFingerprint(collapseWhitespace(text)), hashText(comment ?? "").toString(36), location].join(":");
}

/** Returns the hash of the text, and the Kindle location, with which an annotation was imported. */
export function parseImportKey(importKey: string): { textHash: string; location: string | null } {
    const [textHash = "", , location] = importKey.split(":");
    return { textHash, location: location || null };
}

/** Splits `annotations` into consecutive parts of at most `maxLength` characters. `defaultTime` dates the undated. */
export function splitAnnotations(
    annotations: readonly CandidateAnnotation[],
    maxLength: number,
    defaultTime: number,
): AnnotationPart[] {
    return annotations.flatMap(({ text: fullText, comment, page, location, createdAt }, index) =>
        splitText(removeInvalidCharacters(fullText), maxLength).map((text, partIndex, texts) => {
            const content = { text, comment: partIndex === texts.length - 1 ? comment : null, page, location };
            // Lists sort by time, so consecutive milliseconds keep the file's order.
            const partTime = (createdAt ?? defaultTime + index) + partIndex;
            return { ...content, createdAt: partTime, importKey: createImportKey(content), partIndex };
        }),
    );
}

/**
 * Finds which of `parts` are new to a book that has `storedAnnotations`. A later version of an imported annotation
 * replaces it, unless the reader has edited or deleted it.
 */
export function matchAnnotations(
    storedAnnotations: readonly StoredAnnotation[],
    parts: readonly AnnotationPart[],
): AnnotationMatches {
    const matches: AnnotationMatches = { newParts: [], changedAnnotations: [] };

    function replaceContent(stored: StoredAnnotation, { text, comment, page, location }: AnnotationContent): void {
        const content = { text, comment: comment ?? stored.comment, page, location };
        const importKey = createImportKey(content);
        const isUnedited = !stored.deleted && stored.importKey === createImportKey(stored);
        if (isUnedited && importKey !== stored.importKey) {
            matches.changedAnnotations.push({ ...content, id: stored.id, importKey });
        }
    }

    const unmatchedByTextHash = groupByKey(
        storedAnnotations,
        (stored) => parseImportKey(stored.importKey ?? createImportKey(stored)).textHash,
    );
    const unmatchedParts: AnnotationPart[] = [];
    for (const part of parts) {
        const stored = unmatchedByTextHash.get(parseImportKey(part.importKey).textHash)?.shift();
        if (stored) {
            replaceContent(stored, { ...stored, comment: part.comment });
        } else {
            unmatchedParts.push(part);
        }
    }

    const unmatchedAnnotations = [...unmatchedByTextHash.values()].flat();
    const index = createAnnotationIndex(unmatchedAnnotations.filter((stored) => !stored.deleted && stored.importKey));
    for (const part of unmatchedParts) {
        const stored = index.listOverlapping(part).find(({ text }) => isSamePassage(text, part.text));
        if (!stored) {
            matches.newParts.push(part);
            continue;
        }
        index.removeItem(stored);
        if (part.createdAt >= stored.createdAt) {
            replaceContent(stored, part);
        }
    }
    return matches;
}
