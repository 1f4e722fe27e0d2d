import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BookFacts } from "@/components/book/BookFacts";
import { BookFooter } from "@/components/book/BookFooter";
import { BookHero } from "@/components/book/BookHero";
import { BookMenuButton } from "@/components/book/BookMenuButton";
import { BookProgressCard } from "@/components/book/BookProgressCard";
import { BookReadsSection } from "@/components/book/BookReadsSection";
import { BookScreenLoader } from "@/components/book/BookScreenLoader";
import { BookTagChips } from "@/components/book/BookTagChips";
import { CoverTint } from "@/components/book/CoverTint";
import { JustFinishedCard } from "@/components/book/JustFinishedCard";
import { BookJournalSection } from "@/components/journal/BookJournalSection";
import { AddReviewCopySection } from "@/components/review-copy/AddReviewCopySection";
import { ReviewCopyPanel } from "@/components/review-copy/ReviewCopyPanel";
import { BookShelvesSection } from "@/components/shelf/BookShelvesSection";
import { BookDetailSkeleton } from "@/components/skeletons/BookDetailSkeleton";
import { DeferredContent } from "@/components/ui/DeferredContent";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TwoColumns } from "@/components/ui/TwoColumns";

export default function BookDetailScreen(): ReactNode {
    const { bookId } = useLocalSearchParams<{ bookId: string }>();
    return (
        <BookScreenLoader bookId={bookId} skeleton={<BookDetailSkeleton />}>
            {(detail) => (
                <Screen
                    width="wide"
                    background={<CoverTint book={detail.book} />}
                    headerRight={<BookMenuButton detail={detail} />}
                >
                    <ScrollBody>
                        <TwoColumns
                            left={
                                <>
                                    <BookHero detail={detail} />
                                    <BookTagChips detail={detail} />
                                    <BookProgressCard detail={detail} />
                                    <JustFinishedCard detail={detail} />
                                    <ReviewCopyPanel book={detail.book} />
                                    <BookReadsSection detail={detail} />
                                </>
                            }
                            right={
                                <DeferredContent>
                                    <BookJournalSection book={detail.book} />
                                    <BookShelvesSection book={detail.book} />
                                    <AddReviewCopySection book={detail.book} />
                                    <BookFacts book={detail.book} />
                                </DeferredContent>
                            }
                        />
                    </ScrollBody>
                    <BookFooter detail={detail} />
                </Screen>
            )}
        </BookScreenLoader>
    );
}
