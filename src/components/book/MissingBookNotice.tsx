import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";

/** Shown in place of a book that was deleted or never existed. */
export function MissingBookNotice({ onLeave }: { onLeave: () => void }): ReactNode {
    return (
        <EmptyState
            icon="book-outline"
            title="This book isn't in your library"
            message="If it was deleted in the last 30 days, it's under More, in Recently deleted."
        >
            <Button label="Go back" variant="secondary" onPress={onLeave} />
        </EmptyState>
    );
}
