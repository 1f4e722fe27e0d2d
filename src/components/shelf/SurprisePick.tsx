import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { useCloseSheet } from "@/context/sheet-context";
import type { BookSummary } from "@/models/book";
import { FORMAT_LABELS, formatAuthors } from "@/models/book-labels";
import { formatBookLength } from "@/models/shelf-labels";
import { SPACING } from "@/styles/layout";

import { CoverReveal } from "./CoverReveal";

/** Reveals the book that "Surprise me" picked, and announces it. A tap opens the book. */
export function SurprisePick({ book }: { book: BookSummary }): ReactNode {
    const closeSheet = useCloseSheet();
    const authors = formatAuthors(book.authors);
    const label = `Your pick: ${book.title}, ${authors}`;
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(label);
    }, [label]);

    function openBook(): void {
        closeSheet();
        router.navigate(`/book/${book.id}`);
    }

    return (
        <Touchable label={label} style={{ paddingVertical: SPACING.sm }} onPress={openBook}>
            <CoverReveal key={book.id} book={book}>
                <AppText variant="heading" numberOfLines={3} isCentered>
                    {book.title}
                </AppText>
                <AppText color="textMuted" numberOfLines={2} isCentered>
                    {authors}
                </AppText>
                <AppText variant="secondary" color="textMuted" isCentered>
                    {[FORMAT_LABELS[book.format], formatBookLength(book)].filter(Boolean).join(" · ")}
                </AppText>
            </CoverReveal>
        </Touchable>
    );
}
