import type { ReactNode } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import type { Book } from "@/models/book";
import { HEAT_LABELS } from "@/models/book-labels";

import { navigateToTag } from "./navigate-to-tag";

/** A book's genres, tropes and heat level. A genre or trope opens the list of books that share it. */
export function BookTagChips({ book: { genres, tropes, heat } }: { book: Book }): ReactNode {
    if (genres.length + tropes.length === 0 && heat === null) {
        return null;
    }
    return (
        <ChipRow>
            {genres.map((genre) => (
                <Chip key={genre} label={genre} onPress={() => navigateToTag("genre", genre)} />
            ))}
            {tropes.map((trope) => (
                <Chip key={trope} label={trope} onPress={() => navigateToTag("trope", trope)} />
            ))}
            {heat && <Chip icon="flame" label={HEAT_LABELS[heat]} />}
        </ChipRow>
    );
}
