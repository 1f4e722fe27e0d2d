import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { Book } from "@/models/book";
import { PACE_LABELS } from "@/models/book-labels";
import { formatNumber } from "@/utils/number-format";

import { navigateToTag } from "./navigate-to-tag";

interface Fact {
    label: string;
    value: string | null;
    onPress?: () => void;
}

function listFacts(book: Book): Fact[] {
    const { seriesName, seriesPosition } = book;
    return [
        {
            label: seriesPosition === null ? "Series" : `Series · book ${formatNumber(seriesPosition)}`,
            value: seriesName,
            onPress: () => navigateToTag("series", seriesName ?? ""),
        },
        ...book.narrators.map((name) => ({
            label: "Narrator",
            value: name,
            onPress: () => navigateToTag("narrator", name),
        })),
        { label: "Moods", value: book.moods.join(", ") },
        { label: "Pace", value: book.pace && PACE_LABELS[book.pace] },
        { label: book.publisherType === "indie" ? "Independent publisher" : "Publisher", value: book.publisher },
        { label: "Published", value: book.publicationYear?.toString() ?? null },
        { label: "ISBN", value: book.isbn13 },
        { label: "ASIN", value: book.asin },
        { label: "Your copy", value: book.isOwned ? "Owned" : null },
    ];
}

/** The rest of what is known about a book. Unknown fields are left out. */
export function BookFacts({ book }: { book: Book }): ReactNode {
    const rows = listFacts(book).flatMap(({ label, value, onPress }) =>
        value ? <ListRow key={`${label} ${value}`} title={value} subtitle={label} onPress={onPress} /> : [],
    );
    return (
        rows.length > 0 && (
            <Section title="Details">
                <RowGroup>{rows}</RowGroup>
            </Section>
        )
    );
}
