import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { formatAuthors } from "@/models/book-labels";
import { fitQuote, QUOTE_LINE_HEIGHT } from "@/models/card-layout";
import { removeQuotationMarks } from "@/models/journal-text";
import type { QuoteCardContent } from "@/models/share-card";
import { CARD_CONTENT_WIDTH } from "@/styles/card-design";
import { removeSubtitle } from "@/utils/text-fit";

import { useCardAppearance } from "./card-context";
import { CardCover } from "./CardCover";
import { CardText, FittedCardText } from "./CardText";

const LAYOUTS = {
    post: { textHeight: 420, maxFontSize: 40, coverWidth: 56 },
    story: { textHeight: 600, maxFontSize: 46, coverWidth: 76 },
};

const SOURCE_GAP = 18;
const MARK_OUTLINE = "l2 3c-6 3-9 7-9 11a8 8 0 1 1-9 7c0-10 6-17 16-21z";

const styles = StyleSheet.create({
    body: { flex: 1, justifyContent: "space-evenly" },
    source: { flexDirection: "row", alignItems: "center", gap: SOURCE_GAP },
});

/** A quote, sized to fit whole, above the book that it comes from. */
export function QuoteCardBody({ content }: { content: QuoteCardContent }): ReactNode {
    const { format, colors } = useCardAppearance();
    const { textHeight, maxFontSize, coverWidth } = LAYOUTS[format];
    const { book } = content;
    // The card draws its own quotation mark.
    const text = removeQuotationMarks(content.text);
    const quote = fitQuote(text, { width: CARD_CONTENT_WIDTH, height: textHeight }, maxFontSize);
    const sourceWidth = CARD_CONTENT_WIDTH - coverWidth - SOURCE_GAP;

    return (
        <View style={styles.body}>
            <Svg width={48} height={36} viewBox="0 0 41 31">
                <Path d={`M16 0${MARK_OUTLINE}M38 0${MARK_OUTLINE}`} fill={colors.accent} />
            </Svg>
            <CardText variant="italic" fontSize={quote.fontSize} lineHeight={QUOTE_LINE_HEIGHT}>
                {quote.text}
            </CardText>
            <View style={styles.source}>
                <CardCover book={book} width={coverWidth} />
                <View>
                    <FittedCardText variant="serif" fontSize={25} width={sourceWidth} maxHeight={56} maxLineCount={3}>
                        {removeSubtitle(book.title)}
                    </FittedCardText>
                    {book.authors.length > 0 && (
                        <FittedCardText color="textMuted" fontSize={18} width={sourceWidth}>
                            {formatAuthors(book.authors)}
                        </FittedCardText>
                    )}
                </View>
            </View>
        </View>
    );
}
