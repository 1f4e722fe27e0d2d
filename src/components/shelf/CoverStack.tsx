import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { BookCover } from "@/components/cover/BookCover";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { BookCoverFields } from "@/models/book";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";

const COVER_WIDTH = 36;
const COVER_OFFSET = 26;
const MAX_COVER_COUNT = 3;

const useStyles = createStylesHook((colors) => ({
    stack: { width: COVER_WIDTH + (MAX_COVER_COUNT - 1) * COVER_OFFSET, height: COVER_WIDTH / COVER_ASPECT_RATIO },
    blankCover: {
        width: COVER_WIDTH,
        height: "100%",
        borderRadius: 3,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surfaceMuted,
    },
}));

/** The first three of `books` as overlapping covers, or three blank ones when there are none. */
export function CoverStack({ books }: { books: readonly BookCoverFields[] }): ReactNode {
    const styles = useStyles();

    function renderCover(index: number): ReactNode {
        const book = books[index];
        const style: ViewStyle = { position: "absolute", left: index * COVER_OFFSET, zIndex: MAX_COVER_COUNT - index };
        if (books.length === 0) {
            return <View key={index} style={[style, styles.blankCover, { opacity: 1 - index / MAX_COVER_COUNT }]} />;
        }
        return book && <BookCover key={index} book={book} width={COVER_WIDTH} style={style} />;
    }

    return (
        <View style={styles.stack}>{Array.from({ length: MAX_COVER_COUNT }, (_, index) => renderCover(index))}</View>
    );
}
