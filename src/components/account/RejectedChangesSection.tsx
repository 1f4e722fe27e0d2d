import { router } from "expo-router";
import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useRejectedChanges, useRetryRejectedChanges } from "@/hooks/account/use-unsynced-changes";
import type { RejectedChange } from "@/storage/unsynced-storage";
import { formatCount } from "@/utils/number-format";

const CHANGE_LABELS: Record<RejectedChange["type"], string> = {
    book: "Book details",
    read: "Read",
    session: "Progress entry",
    shelf: "Shelf",
    reviewCopy: "Review copy",
    quote: "Quote",
    note: "Note",
    goal: "Reading goal",
    readerCard: "Reader Card",
    cover: "Cover",
};

function describeRejection({ type, syncError }: RejectedChange): string {
    if (type === "cover") {
        return "This picture wasn't accepted. Choose another.";
    }
    return syncError === "record_too_large"
        ? "Too long to sync. Shorten it."
        : "Not accepted. Edit it to send it again.";
}

/** Lists the changes that the server refused, each with its remedy and a link to its book. */
export function RejectedChangesSection({ rejectedCount }: { rejectedCount: number }): ReactNode {
    const { data: changes = [] } = useRejectedChanges();
    const retryChanges = useRetryRejectedChanges();

    return (
        <Section
            title={`${formatCount(rejectedCount, "change")} not synced`}
            action={<TextButton label="Try again" onPress={() => retryChanges.run()} />}
        >
            <RowGroup>
                {changes.map((change) => {
                    const { type, id, book } = change;
                    return (
                        <ListRow
                            key={`${type}:${id}`}
                            icon="alert-circle-outline"
                            title={book ? `${CHANGE_LABELS[type]} · ${book.title}` : CHANGE_LABELS[type]}
                            subtitle={describeRejection(change)}
                            onPress={book ? () => router.navigate(`/book/${book.id}`) : undefined}
                        />
                    );
                })}
            </RowGroup>
        </Section>
    );
}
