import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { useCloseSheet } from "@/context/sheet-context";
import { useChangeStatus } from "@/hooks/book/use-change-status";
import { useStatusCounts } from "@/hooks/home/use-home-books";
import { useRandomBook } from "@/hooks/shelf/use-random-book";
import { playHaptic } from "@/services/haptics";

import { SurprisePick } from "./SurprisePick";

const PICK_HEIGHT = 313;

/** Picks a book at random from Want to Read, and offers to start it. */
export function SurpriseSheet(): ReactNode {
    const closeSheet = useCloseSheet();
    const changeStatus = useChangeStatus();
    const { query, pickAnother } = useRandomBook();
    const isOnlyBook = useStatusCounts().data?.want === 1;
    const pickedBook = query.data;

    function startReading(bookId: string): void {
        changeStatus.run({ bookIds: [bookId], status: "reading" }, () => {
            playHaptic();
            closeSheet();
            router.navigate(`/book/${bookId}`);
        });
    }

    function addBook(): void {
        closeSheet();
        router.navigate("/add");
    }

    const footer = pickedBook && (
        <>
            <Button label="Start reading" onPress={() => startReading(pickedBook.id)} />
            {!isOnlyBook && <Button label="Pick another" icon="shuffle" variant="secondary" onPress={pickAnother} />}
        </>
    );

    return (
        <Sheet title="Surprise me" footer={footer}>
            <QueryView query={query} skeleton={<SkeletonBlock height={PICK_HEIGHT} />}>
                {(book) =>
                    book ? (
                        <SurprisePick book={book} />
                    ) : (
                        <EmptyState
                            icon="shuffle"
                            title="Nothing to pick from"
                            message="Add a book to Want to Read first."
                        >
                            <Button label="Add a book" icon="add" onPress={addBook} />
                        </EmptyState>
                    )
                }
            </QueryView>
        </Sheet>
    );
}
