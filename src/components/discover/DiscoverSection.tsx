import { router } from "expo-router";
import type { ReactNode } from "react";

import { NoticeCard } from "@/components/ui/NoticeCard";
import { TextButton } from "@/components/controls/TextButton";
import { CoverStrip } from "@/components/cover/CoverStrip";
import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import { useDiscoverBooks } from "@/hooks/add-book/use-catalog";
import { useLibraryMatches } from "@/hooks/add-book/use-library-matches";
import type { Book } from "@/models/book";
import { OFFLINE_TITLE } from "@/models/catalog-search";

import { CatalogPreviewSheet } from "./CatalogPreviewSheet";
import { CoverRowSkeleton } from "./CoverRowSkeleton";

interface DiscoverSectionProps {
    genre: string | null;
    /** Replaces the toast that confirms an added book. */
    onAdded?: (book: Book) => void;
}

const COVER_COUNT = 10;
const COVER_WIDTH = 94;

/** A strip of small-press books that the library lacks, from `genre` or from every genre when it is null. */
export function DiscoverSection({ genre, onAdded }: DiscoverSectionProps): ReactNode {
    const openSheet = useOpenSheet();
    const { data: result, refetch } = useDiscoverBooks(genre);
    const books = result?.books ?? [];
    const getLibraryMatch = useLibraryMatches(books);
    const newBooks = books.filter((book) => !getLibraryMatch(book)).slice(0, COVER_COUNT);

    function openDiscover(): void {
        router.navigate({ pathname: "/discover", params: genre !== null && books.length > 0 ? { genre } : {} });
    }

    return (
        <Section title="From small presses" action={<TextButton label="Discover" onPress={openDiscover} />}>
            {!result && <CoverRowSkeleton coverCount={COVER_COUNT} coverWidth={COVER_WIDTH} />}
            {result?.isOffline && (
                <NoticeCard
                    icon="cloud-offline-outline"
                    title={OFFLINE_TITLE}
                    message="The catalog can't be reached."
                    trailing={<TextButton label="Try again" onPress={() => void refetch()} />}
                />
            )}
            {newBooks.length > 0 && (
                <CoverStrip
                    books={newBooks}
                    coverWidth={COVER_WIDTH}
                    onPress={(book) => openSheet(<CatalogPreviewSheet book={book} onAdded={onAdded} />)}
                />
            )}
            {result?.isOffline === false && newBooks.length === 0 && (
                <AppText color="textMuted">Nothing new in this genre yet. Discover has the others.</AppText>
            )}
        </Section>
    );
}
