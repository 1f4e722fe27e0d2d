import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CoverFan } from "@/components/cover/CoverFan";
import type { ReaderCardContent } from "@/models/share-card";
import { CARD_CONTENT_WIDTH } from "@/styles/card-design";
import { splitIntoBatches } from "@/utils/collections";

import { useCardAppearance } from "./card-context";
import { CardHeading } from "./CardHeading";
import { FittedCardText } from "./CardText";

// `coverWidths` is indexed by the number of covers minus one.
const LAYOUTS = {
    post: { titleSize: 44, coverWidths: [168, 150, 148], moodSize: 25, gap: 20, maxGenresPerRow: 3 },
    story: { titleSize: 56, coverWidths: [210, 186, 162], moodSize: 29, gap: 40, maxGenresPerRow: 2 },
};

const GENRE_GAP = 10;
const GENRE_PADDING = 16;

const styles = StyleSheet.create({
    body: { flex: 1, alignItems: "center", justifyContent: "center" },
    genreRows: { alignItems: "center", gap: GENRE_GAP },
    genreRow: { flexDirection: "row", gap: GENRE_GAP },
    genre: { height: 42, paddingHorizontal: GENRE_PADDING, justifyContent: "center", borderRadius: 21 },
});

function GenreRow({ genres }: { genres: readonly string[] }): ReactNode {
    const { colors } = useCardAppearance();
    const textWidth = (CARD_CONTENT_WIDTH + GENRE_GAP) / genres.length - GENRE_GAP - 2 * GENRE_PADDING;
    return (
        <View style={styles.genreRow}>
            {genres.map((genre) => (
                <View key={genre} style={[styles.genre, { backgroundColor: colors.accent }]}>
                    <FittedCardText
                        variant="sansStrong"
                        color="onAccent"
                        fontSize={19}
                        width={textWidth}
                        maxHeight={36}
                        maxLineCount={2}
                        isCentered
                    >
                        {genre}
                    </FittedCardText>
                </View>
            ))}
        </View>
    );
}

/** The reader's handle, favorite covers, genres and moods. An empty part is left out. */
export function ReaderCardBody({ content }: { content: ReaderCardContent }): ReactNode {
    const { titleSize, coverWidths, moodSize, gap, maxGenresPerRow } = LAYOUTS[useCardAppearance().format];
    const { handle, books, genres, moods } = content;
    const coverWidth = coverWidths[books.length - 1];

    return (
        <View style={[styles.body, { gap }]}>
            <CardHeading label="Reader Card" title={handle || "What I read"} titleSize={titleSize} isCentered />
            {coverWidth !== undefined && <CoverFan books={books} coverWidth={coverWidth} />}
            {genres.length > 0 && (
                <View style={styles.genreRows}>
                    {splitIntoBatches(genres, maxGenresPerRow).map((rowGenres, rowIndex) => (
                        <GenreRow key={rowIndex} genres={rowGenres} />
                    ))}
                </View>
            )}
            {moods.length > 0 && (
                <FittedCardText variant="italic" fontSize={moodSize} maxLineCount={2} isCentered>
                    {moods.join(" · ")}
                </FittedCardText>
            )}
        </View>
    );
}
