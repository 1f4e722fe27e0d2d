import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { BookSummary } from "@/models/book";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";
import { SPACING } from "@/styles/layout";

interface CoverSlotProps {
    label: string;
    /** Null is an empty slot. */
    book: BookSummary | null;
    width: number;
    /** The carousel hides the other slots from screen readers, so they also leave the focus order. */
    isSelected: boolean;
    onPress: () => void;
}

const useStyles = createStylesHook((colors) => ({
    emptySlot: {
        aspectRatio: COVER_ASPECT_RATIO,
        padding: SPACING.xs,
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xs,
        borderRadius: 6,
        borderWidth: 1.5,
        borderStyle: "dashed",
        borderColor: colors.accent,
        backgroundColor: colors.surface,
    },
}));

/** One of the Reader Card's covers, or the outline that invites one. */
export function CoverSlot({ label, book, width, isSelected, onPress }: CoverSlotProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable label={`${label}: ${book?.title ?? "empty"}`} tabIndex={isSelected ? 0 : -1} onPress={onPress}>
            {book ? (
                <BookCover book={book} width={width} />
            ) : (
                <View style={[styles.emptySlot, { width }]}>
                    <Icon name="add" size={28} color="accent" />
                    <AppText variant="secondaryStrong" color="accent" maxFontSizeMultiplier={1.4} isCentered>
                        Choose a book
                    </AppText>
                </View>
            )}
        </Touchable>
    );
}
