import type { ReactNode } from "react";

import { BookTagsSheet } from "@/components/book-form/BookTagsSheet";
import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { useOpenSheet } from "@/context/sheet-context";
import type { BookDetail } from "@/models/book-detail";
import { HEAT_LABELS } from "@/models/book-labels";

import { navigateToTag } from "./navigate-to-tag";

/** A book's genres, tropes and heat level, and the chip that edits them. A genre or trope opens its list of books. */
export function BookTagChips({ detail }: { detail: BookDetail }): ReactNode {
    const { genres, tropes, heat } = detail.book;
    const openSheet = useOpenSheet();
    const hasTags = genres.length + tropes.length > 0 || heat !== null;

    return (
        <ChipRow>
            {genres.map((genre) => (
                <Chip key={genre} label={genre} onPress={() => navigateToTag("genre", genre)} />
            ))}
            {tropes.map((trope) => (
                <Chip key={trope} label={trope} onPress={() => navigateToTag("trope", trope)} />
            ))}
            {heat && <Chip icon="flame" label={HEAT_LABELS[heat]} />}
            <Chip
                icon={hasTags ? "create-outline" : "add"}
                label={hasTags ? "Edit tags" : "Add genres and tropes"}
                onPress={() => openSheet(<BookTagsSheet detail={detail} />)}
            />
        </ChipRow>
    );
}
