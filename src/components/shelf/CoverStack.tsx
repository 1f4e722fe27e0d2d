import type { ReactNode } from "react";
import { View } from "react-native";

import { BookCover } from "@/components/cover/BookCover";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { BookCoverFields } from "@/models/book";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";

const COVER_WIDTH = 36;
const COVER_OFFSET = 26;
const MAX_COVER_COUNT = 3;

const useStyles = createStylesHook((colors) => ({
    stack: { width: COVER_WIDTH + (MAX_COVER_COUNT - 1) * COVER_OFFSET, height: COVER_WIDTH / COVER_ASPECT_RATIO },
    emptyCover: {
        flex: 1,
        width: COVER_WIDTH,
        borderRadius: 4,
        borderWidth: 1.5,
        borderStyle: "dashed",
        borderColor: colors.border,
        backgroundColor: colors.background,
    },
}));

/** The first three of `books` as overlapping covers, or an outline when there are none. */
export function CoverStack({ books }: { books: readonly BookCoverFields[] }): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.stack}>
            {books.length === 0 && <View style={styles.emptyCover} />}
            {books.slice(0, MAX_COVER_COUNT).map((book, index) => (
                <BookCover
                    key={index}
                    book={book}
                    width={COVER_WIDTH}
                    style={{ position: "absolute", left: index * COVER_OFFSET, zIndex: MAX_COVER_COUNT - index }}
                />
            ))}
        </View>
    );
}
