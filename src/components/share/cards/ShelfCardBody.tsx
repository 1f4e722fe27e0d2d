import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BookSpine, MAX_SPINE_HEIGHT } from "@/components/shelf/BookSpine";
import { ShelfBoard } from "@/components/shelf/ShelfBoard";
import type { BookSummary } from "@/models/book";
import { fitSpineRows } from "@/models/card-layout";
import { formatShelfTotals } from "@/models/card-text";
import type { ShelfCardContent } from "@/models/share-card";
import { FACE_OUT_WIDTH, findFaceOutBook, SPINE_GAP } from "@/models/spine-packing";
import { CARD_CONTENT_WIDTH } from "@/styles/card-design";

import { useCardAppearance } from "./card-context";
import { CardCover } from "./CardCover";
import { CardHeading } from "./CardHeading";
import { FittedCardText } from "./CardText";

const SHELF_HEIGHTS = { post: 396, story: 624 };

/** The height of a row's spines, board and the space above them, at a scale of 1. */
const ROW_HEIGHT = MAX_SPINE_HEIGHT + 22;

const styles = StyleSheet.create({
    body: { flex: 1, justifyContent: "space-between" },
    rows: { paddingBottom: 12 },
    row: { justifyContent: "flex-end" },
    books: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
});

function SpineRow({ books, scale }: { books: readonly BookSummary[]; scale: number }): ReactNode {
    const faceOutBook = books.length === 1 ? books[0] : findFaceOutBook(books);
    return (
        <View style={[styles.row, { height: ROW_HEIGHT * scale }]}>
            <View style={[styles.books, { gap: SPINE_GAP * scale }]}>
                {books.map((book) =>
                    book === faceOutBook ? (
                        <CardCover key={book.id} book={book} width={FACE_OUT_WIDTH * scale} />
                    ) : (
                        <BookSpine key={book.id} book={book} scale={scale} />
                    ),
                )}
            </View>
            <ShelfBoard scale={scale} />
        </View>
    );
}

/** A shelf's books as spines, on as many boards as they need. */
export function ShelfCardBody({ content }: { content: ShelfCardContent }): ReactNode {
    const box = { width: CARD_CONTENT_WIDTH, height: SHELF_HEIGHTS[useCardAppearance().format] };
    const { scale, rows } = fitSpineRows(content.books, ROW_HEIGHT, box);

    return (
        <View style={styles.body}>
            <CardHeading label="My shelf" title={content.name} />
            <View style={styles.rows}>
                {rows.map((books, rowIndex) => (
                    <SpineRow key={rowIndex} books={books} scale={scale} />
                ))}
            </View>
            <FittedCardText variant="italic" fontSize={29}>
                {formatShelfTotals(content)}
            </FittedCardText>
        </View>
    );
}
