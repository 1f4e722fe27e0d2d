import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import type { Book } from "@/models/book";

/** Opens the Finish form of `book`. */
export function FinishReadButton({ book, variant }: { book: Book; variant?: "primary" | "secondary" }): ReactNode {
    return (
        <Button
            label="Mark as finished"
            accessibilityLabel={`Mark as finished: ${book.title}`}
            variant={variant}
            onPress={() => router.navigate(`/book/${book.id}/finish`)}
        />
    );
}
