import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { navigateBack } from "@/components/ui/navigate-back";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { type BookDetail, getReadProgress } from "@/models/book-detail";
import { formatReadName } from "@/models/read-labels";
import { formatCount } from "@/utils/number-format";

import { SessionRow } from "./SessionRow";

/** A book's Sessions grouped by Read, newest first. */
export function SessionHistory({ detail }: { detail: BookDetail }): ReactNode {
    const groups = detail.reads
        .map((read, index) => ({ readId: read.id, name: formatReadName(index), ...getReadProgress(detail, read) }))
        .filter((group) => group.sessions.length > 0)
        .reverse();

    if (groups.length === 0) {
        return (
            <EmptyState icon="time-outline" title="No sessions" message="Each time you log progress, it's listed here.">
                <Button label="Back to the book" variant="secondary" onPress={navigateBack} />
            </EmptyState>
        );
    }
    return groups.map(({ readId, name, sessions, unit }) => (
        <Section key={readId} title={`${name} · ${formatCount(sessions.length, "session")}`}>
            <RowGroup>
                {sessions.map((session) => <SessionRow key={session.id} session={session} unit={unit} />).reverse()}
            </RowGroup>
        </Section>
    ));
}
