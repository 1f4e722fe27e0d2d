import type { ReactNode } from "react";
import { View } from "react-native";

import { BookCover } from "@/components/cover/BookCover";
import type { BookCoverFields } from "@/models/book";
import { COVER_ASPECT_RATIO, getCoverRadius } from "@/styles/cover-design";

import { useCardAppearance } from "./card-context";
import { CardText } from "./CardText";

const OUTLINE_WIDTH = 0.75;

function getCornerRadius(width: number): number {
    return getCoverRadius(width) + OUTLINE_WIDTH;
}

/** A BookCover with an outline, which separates it from a card of a similar color. */
export function CardCover({ book, width }: { book: BookCoverFields; width: number }): ReactNode {
    const { colors } = useCardAppearance();
    return (
        <View>
            <View
                style={{
                    position: "absolute",
                    inset: -OUTLINE_WIDTH,
                    borderRadius: getCornerRadius(width),
                    backgroundColor: colors.coverOutline,
                }}
            />
            <BookCover book={book} width={width} />
        </View>
    );
}

/** A tile in the shape of a cover that shows a short `label`. */
export function CardTile({ label, width }: { label: string; width: number }): ReactNode {
    const { colors } = useCardAppearance();
    return (
        <View
            style={{
                width,
                height: width / COVER_ASPECT_RATIO,
                justifyContent: "center",
                borderRadius: getCornerRadius(width),
                backgroundColor: colors.tile,
            }}
        >
            <CardText variant="serif" color="textMuted" fontSize={(width * 1.3) / Math.max(4, label.length)} isCentered>
                {label}
            </CardText>
        </View>
    );
}
