import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RatingStars } from "@/components/rating/RatingStars";
import { formatAuthors } from "@/models/book-labels";
import type { BookCardContent } from "@/models/share-card";
import { removeSubtitle } from "@/utils/text-fit";

import { useCardAppearance } from "./card-context";
import { CardCover } from "./CardCover";
import { CardHeading } from "./CardHeading";
import { CardText, FittedCardText } from "./CardText";

const LAYOUTS = {
    post: { coverWidth: 204, titleSize: 36, titleHeight: 76, starSize: 32, gap: 16 },
    story: { coverWidth: 290, titleSize: 44, titleHeight: 124, starSize: 42, gap: 34 },
};

const styles = StyleSheet.create({
    body: { flex: 1, alignItems: "center", justifyContent: "center" },
    details: { alignItems: "center", gap: 4 },
});

/** A finished book: its cover, how long it took and its rating. */
export function BookCardBody({ content }: { content: BookCardContent }): ReactNode {
    const { coverWidth, titleSize, titleHeight, starSize, gap } = LAYOUTS[useCardAppearance().format];
    const { book, heading, summary, rating } = content;

    return (
        <View style={[styles.body, { gap }]}>
            <CardHeading label={heading} isCentered />
            <CardCover book={book} width={coverWidth} />
            <View style={styles.details}>
                <FittedCardText
                    variant="serif"
                    fontSize={titleSize}
                    maxHeight={titleHeight}
                    maxLineCount={4}
                    isCentered
                >
                    {removeSubtitle(book.title)}
                </FittedCardText>
                {book.authors.length > 0 && (
                    <FittedCardText variant="italic" fontSize={22} isCentered>
                        {formatAuthors(book.authors)}
                    </FittedCardText>
                )}
                {summary !== null && (
                    <CardText color="textMuted" fontSize={18}>
                        {summary}
                    </CardText>
                )}
                {rating !== null && <RatingStars rating={rating} size={starSize} />}
            </View>
        </View>
    );
}
