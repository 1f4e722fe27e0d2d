import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { getSpineLayout, MAX_SPINE_HEIGHT, SpineContent } from "@/components/shelf/BookSpine";
import { BOARD_HEIGHT, ShelfBoard } from "@/components/shelf/ShelfBoard";
import type { ShelfBook } from "@/models/shelf-query";
import { FACE_OUT_WIDTH, findFaceOutBook, measureSpineRow, MIN_SPINE_WIDTH, SPINE_GAP } from "@/models/spine-packing";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";

import { describeBook, type LayoutRowProps } from "./row-props";
import { SelectionMark } from "./SelectionMark";

/** The scale at which the narrowest spine is a full touch target. */
const SPINE_SCALE = MIN_TOUCH_SIZE / MIN_SPINE_WIDTH;

export const SPINE_ROW_HEIGHT = MAX_SPINE_HEIGHT * SPINE_SCALE + BOARD_HEIGHT + SPACING.lg;

/** The length of board that stays free at each end. */
const BOARD_INSET = 4;

const FACE_OUT_MARGIN = 5;
const TILT_OFFSET = 24;

const styles = StyleSheet.create({
    row: { paddingBottom: SPACING.lg },
    books: {
        height: MAX_SPINE_HEIGHT * SPINE_SCALE,
        paddingLeft: BOARD_INSET,
        flexDirection: "row",
        alignItems: "flex-end",
        gap: SPINE_GAP * SPINE_SCALE,
    },
    faceOutCover: { marginHorizontal: FACE_OUT_MARGIN * SPINE_SCALE },
    tiltedSpine: {
        marginLeft: TILT_OFFSET * SPINE_SCALE,
        transformOrigin: "left bottom",
        transform: [{ rotate: "-10deg" }],
    },
    selectedBook: { marginBottom: SPACING.md },
    mark: { position: "absolute", bottom: 2 - SPACING.md, alignSelf: "center" },
});

/** Returns the width at a scale of 1 that books can take on a board that is `boardWidth` points wide. */
export function getPackingWidth(boardWidth: number): number {
    return (boardWidth - 2 * BOARD_INSET) / SPINE_SCALE;
}

interface ShelvedBookProps extends Pick<LayoutRowProps, "getPressProps"> {
    book: ShelfBook;
    isFaceOut: boolean;
    isTilted: boolean;
    isSelected: boolean;
}

function ShelvedBook({ book, isFaceOut, isTilted, isSelected, getPressProps }: ShelvedBookProps): ReactNode {
    const spineLayout = isFaceOut ? null : getSpineLayout(book, SPINE_SCALE);
    return (
        <Touchable
            label={describeBook(book)}
            style={[
                spineLayout?.containerStyle ?? styles.faceOutCover,
                isTilted && styles.tiltedSpine,
                isSelected && styles.selectedBook,
            ]}
            {...getPressProps(book.id)}
        >
            {spineLayout ? (
                <SpineContent layout={spineLayout} />
            ) : (
                <BookCover book={book} width={(FACE_OUT_WIDTH - 2 * FACE_OUT_MARGIN) * SPINE_SCALE} />
            )}
            {isSelected && <SelectionMark isSelected style={styles.mark} />}
        </Touchable>
    );
}

/** A board of spines. The last one leans on its neighbor where the board has room. */
export function SpinesLayoutRow({ books, width, selectedIds, getPressProps }: LayoutRowProps): ReactNode {
    const faceOutBook = findFaceOutBook(books);
    const freeWidth = getPackingWidth(width) - measureSpineRow(books);
    const canTilt = books.length > 2 && freeWidth >= TILT_OFFSET + SPACING.sm && books.at(-1) !== faceOutBook;

    return (
        <View style={styles.row}>
            <View style={styles.books}>
                {books.map((book, index) => (
                    <ShelvedBook
                        key={index}
                        book={book}
                        isFaceOut={book === faceOutBook}
                        isTilted={canTilt && index === books.length - 1}
                        isSelected={selectedIds?.has(book.id) ?? false}
                        getPressProps={getPressProps}
                    />
                ))}
            </View>
            <ShelfBoard />
        </View>
    );
}
