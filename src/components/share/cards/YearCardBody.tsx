import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CoverFan } from "@/components/cover/CoverFan";
import { selectCoverGrid } from "@/models/card-layout";
import { listYearFigures } from "@/models/card-text";
import { ALL_TIME, formatPeriod } from "@/models/period";
import type { YearCardContent } from "@/models/share-card";
import { CARD_CONTENT_WIDTH } from "@/styles/card-design";
import { splitIntoBatches } from "@/utils/collections";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

import { useCardAppearance } from "./card-context";
import { CardCover, CardTile } from "./CardCover";
import { CardFigures } from "./CardFigures";
import { CardHeading } from "./CardHeading";
import { CardText } from "./CardText";

const LAYOUTS = {
    post: { titleSize: 48, gridHeight: 360, countSize: 48, nounSize: 28 },
    story: { titleSize: 66, gridHeight: 440, countSize: 116, nounSize: 36 },
};

const FAN_BOOK_COUNT = 3;
const FAN_COVER_WIDTH = 152;
const REMAINDER_LINE_HEIGHT = 18;

const styles = StyleSheet.create({
    body: { flex: 1, paddingBottom: 10, justifyContent: "space-between" },
    header: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between" },
    row: { flexDirection: "row" },
    count: { flexDirection: "row", alignItems: "baseline", gap: 10 },
});

function FinishedCovers({ content, height }: { content: YearCardContent; height: number }): ReactNode {
    const { books, totals } = content;
    if (books.length === FAN_BOOK_COUNT) {
        return <CoverFan books={books} coverWidth={FAN_COVER_WIDTH} />;
    }
    const omittedCount = totals.finishedCount - books.length;
    // A null cell is the tile that counts the omitted books.
    const cells = omittedCount > 0 ? [...books, null] : books;
    const box = { width: CARD_CONTENT_WIDTH, height };
    const { columnCount, coverWidth, gap, isFullWidth } = selectCoverGrid(cells.length, box);

    return (
        <View style={{ gap, alignItems: isFullWidth ? "flex-start" : "center" }}>
            {splitIntoBatches(cells, columnCount).map((rowCells, rowIndex) => (
                <View key={rowIndex} style={[styles.row, { gap }]}>
                    {rowCells.map((book, columnIndex) =>
                        book ? (
                            <CardCover key={columnIndex} book={book} width={coverWidth} />
                        ) : (
                            <CardTile key={columnIndex} label={`+${formatNumber(omittedCount)}`} width={coverWidth} />
                        ),
                    )}
                </View>
            ))}
        </View>
    );
}

/** The covers and totals of a year, or of all time. */
export function YearCardBody({ content }: { content: YearCardContent }): ReactNode {
    const { format } = useCardAppearance();
    const { titleSize, gridHeight, countSize, nounSize } = LAYOUTS[format];
    const { period, totals } = content;
    const figures = listYearFigures(content);
    const remainderHeight = figures.some((figure) => figure.remainder) ? REMAINDER_LINE_HEIGHT : 0;
    const bookCount = (
        <View style={styles.count}>
            <CardText variant="serif" color="accent" fontSize={countSize}>
                {formatNumber(totals.finishedCount)}
            </CardText>
            <CardText variant="italic" fontSize={nounSize}>
                {pluralizeNoun(totals.finishedCount, "book")}
            </CardText>
        </View>
    );

    return (
        <View style={styles.body}>
            <View style={styles.header}>
                <CardHeading
                    label={period === ALL_TIME ? "My life in books" : "My year in books"}
                    title={formatPeriod(period)}
                    titleSize={titleSize}
                />
                {format === "post" && bookCount}
            </View>
            <FinishedCovers content={content} height={gridHeight - remainderHeight} />
            <View>
                {format === "story" && bookCount}
                <CardFigures figures={figures} />
            </View>
        </View>
    );
}
