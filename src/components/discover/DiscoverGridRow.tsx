import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { CoverCaption } from "@/components/cover/CoverCaption";
import { GRID_GAP } from "@/components/shelf/layouts/GridLayoutRow";
import { SelectionMark } from "@/components/shelf/layouts/SelectionMark";
import { useOpenSheet } from "@/context/sheet-context";
import type { BookSummary } from "@/models/book";
import { formatAuthors } from "@/models/book-labels";
import type { CatalogBook } from "@/models/catalog-book";
import { SPACING } from "@/styles/layout";

import { CatalogPreviewSheet } from "./CatalogPreviewSheet";

interface DiscoverGridRowProps {
    books: CatalogBook[];
    coverWidth: number;
    /** Returns the library's copy of `book`, if it has one. */
    getLibraryMatch: (book: CatalogBook) => BookSummary | undefined;
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: GRID_GAP, paddingBottom: GRID_GAP },
    mark: { position: "absolute", top: -SPACING.xs, right: -SPACING.xs },
});

/** A row of catalog covers that open their previews. Books that the library has are marked. */
export function DiscoverGridRow({ books, coverWidth, getLibraryMatch }: DiscoverGridRowProps): ReactNode {
    const openSheet = useOpenSheet();
    return (
        <View style={styles.row}>
            {books.map((book, columnIndex) => {
                const match = getLibraryMatch(book);
                const caption = match ? "In your library" : formatAuthors(book.authors);
                return (
                    <Touchable
                        key={columnIndex}
                        label={`${book.title}, ${caption}`}
                        onPress={() => openSheet(<CatalogPreviewSheet book={book} match={match} />)}
                        style={{ width: coverWidth }}
                    >
                        <BookCover book={book} width={coverWidth} />
                        {match && <SelectionMark isSelected style={styles.mark} />}
                        <CoverCaption title={book.title} subtitle={caption} subtitleColor={match && "accent"} />
                    </Touchable>
                );
            })}
        </View>
    );
}
