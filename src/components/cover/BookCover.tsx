import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { BookCoverFields } from "@/models/book";
import { COVER_ASPECT_RATIO, getCoverDesign, getCoverRadius } from "@/styles/cover-design";

import { getCoverColorStyles } from "./cover-color-styles";
import { getCoverShapeStyles } from "./cover-shape-styles";
import { GeneratedCover } from "./GeneratedCover";
import { StoredCoverImage } from "./StoredCoverImage";

interface BookCoverProps {
    book: BookCoverFields;
    width: number;
    style?: StyleProp<ViewStyle>;
}

// A rounded clip is costly to draw, and only an image needs one.
const styles = StyleSheet.create({ clipped: { overflow: "hidden" } });

/** A 2:3 cover: the book's stored image, or a generated one. It is decorative, and never loads a `coverUrl`. */
export function BookCover({ book, width, style }: BookCoverProps): ReactNode {
    const design = getCoverDesign(book);
    const generatedCover = <GeneratedCover book={book} design={design} width={width} />;
    const sizeStyle = { width, height: width / COVER_ASPECT_RATIO };
    const shapeStyle = getCoverShapeStyles(getCoverRadius(width)).cover;
    const clipStyle = book.coverLocalPath ? styles.clipped : null;

    return (
        <View aria-hidden style={[sizeStyle, shapeStyle, clipStyle, getCoverColorStyles(design).fill, style]}>
            {book.coverLocalPath ? (
                <StoredCoverImage coverLocalPath={book.coverLocalPath} fallback={generatedCover} />
            ) : (
                generatedCover
            )}
        </View>
    );
}
