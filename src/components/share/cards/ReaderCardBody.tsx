import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { CoverFan } from "@/components/cover/CoverFan";
import type { ReaderCardContent } from "@/models/share-card";
import { CARD_CONTENT_WIDTH } from "@/styles/card-design";

import { useCardAppearance } from "./card-context";
import { CardHeading } from "./CardHeading";
import { FittedCardText } from "./CardText";

// `coverWidths` is indexed by the number of covers minus one.
const LAYOUTS = {
    post: { titleSize: 44, coverWidths: [160, 146, 146], genreSize: 18, moodSize: 25 },
    story: { titleSize: 56, coverWidths: [220, 190, 154], genreSize: 21, moodSize: 30 },
};

const GENRE_GAP = 8;
const GENRE_PADDING = 16;

/** Two chips always fit in a row, so five take at most three rows. */
const GENRE_TEXT_WIDTH = CARD_CONTENT_WIDTH / 2 - GENRE_GAP - 2 * GENRE_PADDING;

const styles = StyleSheet.create({
    body: { flex: 1, alignItems: "center", justifyContent: "space-evenly" },
    tags: { alignSelf: "stretch", alignItems: "center" },
    genres: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: GENRE_GAP },
    genre: { paddingHorizontal: GENRE_PADDING, justifyContent: "center" },
});

/** An open book, drawn in place of the covers when no slot is filled. */
function Ornament(): ReactNode {
    const { colors } = useCardAppearance();
    return (
        <Svg width={220} height={154} viewBox="0 0 100 70">
            <Path d="M0 12h4v48q26-4 46 7 20-11 46-7V12h4v53q-28-3-50 5-22-8-50-5z" fill={colors.frame} />
            <Path d="M8 4q24-5 40.5 8v50Q32 52 8 55zm84 0Q68-1 51.5 12v50Q68 52 92 55z" fill={colors.accent} />
        </Svg>
    );
}

function GenreChip({ genre, fontSize }: { genre: string; fontSize: number }): ReactNode {
    const { colors } = useCardAppearance();
    const height = fontSize * 2.1;
    return (
        <View style={[styles.genre, { height, borderRadius: height / 2, backgroundColor: colors.accent }]}>
            <FittedCardText variant="sansStrong" color="onAccent" fontSize={fontSize} width={GENRE_TEXT_WIDTH}>
                {genre}
            </FittedCardText>
        </View>
    );
}

/** The reader's handle, favorite covers, genres and moods. */
export function ReaderCardBody({ content }: { content: ReaderCardContent }): ReactNode {
    const { titleSize, coverWidths, genreSize, moodSize } = LAYOUTS[useCardAppearance().format];
    const { handle, books, genres, moods } = content;
    const coverWidth = coverWidths[books.length - 1];

    return (
        <View style={styles.body}>
            <CardHeading label="Reader Card" title={handle || "What I read"} titleSize={titleSize} isCentered />
            {coverWidth === undefined ? <Ornament /> : <CoverFan books={books} coverWidth={coverWidth} />}
            <View style={[styles.tags, { gap: moodSize / 2 }]}>
                <View style={styles.genres}>
                    {genres.map((genre) => (
                        <GenreChip key={genre} genre={genre} fontSize={genreSize} />
                    ))}
                </View>
                {moods.length > 0 && (
                    <FittedCardText variant="italic" fontSize={moodSize} maxLineCount={2} isCentered>
                        {moods.join(" · ")}
                    </FittedCardText>
                )}
            </View>
        </View>
    );
}
