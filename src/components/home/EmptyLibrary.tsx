import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { CoverFan } from "@/components/cover/CoverFan";
import { EmptyState } from "@/components/ui/EmptyState";

/** Invites a reader with no books to add or import some. */
export function EmptyLibrary(): ReactNode {
    return (
        <EmptyState
            illustration={<CoverFan coverWidth={88} />}
            title="What are you reading?"
            message="Add the book by your bed, or bring your whole library with you."
        >
            <Button icon="add" label="Add a book" onPress={() => router.navigate("/add")} />
            <Button variant="secondary" label="Import from another app" onPress={() => router.navigate("/import")} />
        </EmptyState>
    );
}
