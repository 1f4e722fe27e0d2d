import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BookPickerSheet } from "@/components/book/BookPickerSheet";
import { IconButton } from "@/components/controls/IconButton";
import { Field } from "@/components/form/Field";
import { CenteredCarousel } from "@/components/share/CenteredCarousel";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { AppText } from "@/components/ui/AppText";
import { QueryView } from "@/components/ui/QueryView";
import { useOpenSheet } from "@/context/sheet-context";
import { useSlotBooks } from "@/hooks/reader-card/use-reader-card";
import { assignCoverSlot, type CoverBookIds, FRONT_SLOT_INDEX } from "@/models/reader-profile";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";
import { CONTENT_MAX_WIDTHS, SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { CoverSlot } from "./CoverSlot";

interface CoverSlotsFieldProps {
    value: CoverBookIds;
    onChange: (coverBookIds: CoverBookIds) => void;
}

const SLOT_LABELS = ["Left cover", "Middle cover", "Right cover"];
const MAX_SLOT_WIDTH = 116;
export const MAX_SLOT_HEIGHT = MAX_SLOT_WIDTH / COVER_ASPECT_RATIO;

const styles = StyleSheet.create({
    pager: {
        width: "100%",
        maxWidth: SLOT_LABELS.length * MAX_SLOT_WIDTH,
        alignSelf: "center",
        flexDirection: "row",
        alignItems: "center",
    },
    pagerText: { flex: 1 },
});

/** A carousel of the three cover slots. Tapping a slot chooses, changes or removes its book. */
export function CoverSlotsField({ value, onChange }: CoverSlotsFieldProps): ReactNode {
    const openSheet = useOpenSheet();
    const query = useSlotBooks(value);
    const width = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTHS.narrow);
    const slotWidth = Math.min(MAX_SLOT_WIDTH, (width - 2 * SCREEN_MARGIN) / SLOT_LABELS.length);
    const height = slotWidth / COVER_ASPECT_RATIO + SPACING.md;
    const [selectedIndex, setSelectedIndex] = useState(FRONT_SLOT_INDEX);

    function editSlot(slotIndex: number): void {
        const assignBook = (bookId: string | null): void => onChange(assignCoverSlot(value, slotIndex, bookId));
        const picker = <BookPickerSheet title="Choose a favorite" onSelect={(book) => assignBook(book.id)} />;
        const actions: SheetAction[] = [
            { label: "Choose another book", icon: "library-outline", onPress: () => openSheet(picker) },
            { label: "Remove from card", icon: "close", onPress: () => assignBook(null) },
        ];
        const currentBook = query.data?.[slotIndex];
        setSelectedIndex(slotIndex);
        openSheet(currentBook ? <ActionSheet title={currentBook.title} actions={actions} /> : picker);
    }

    return (
        <Field label="Three favorite books">
            <QueryView query={query} skeleton={<SkeletonBlock height={height} />}>
                {(books) => (
                    <CenteredCarousel
                        items={SLOT_LABELS}
                        selectedIndex={selectedIndex}
                        width={width}
                        height={height}
                        itemWidth={slotWidth + SPACING.sm}
                        onSelect={setSelectedIndex}
                        renderItem={(label, index) => (
                            <CoverSlot
                                label={label}
                                book={books[index] ?? null}
                                width={slotWidth}
                                isSelected={index === selectedIndex}
                                onPress={() => editSlot(index)}
                            />
                        )}
                    />
                )}
            </QueryView>
            <View style={styles.pager}>
                <IconButton
                    icon="chevron-back"
                    label="Previous cover"
                    color="accent"
                    isDisabled={selectedIndex === 0}
                    onPress={() => setSelectedIndex(selectedIndex - 1)}
                />
                <AppText variant="smallTitle" numberOfLines={2} isCentered style={styles.pagerText}>
                    {query.data?.[selectedIndex]?.title ?? SLOT_LABELS[selectedIndex]}
                </AppText>
                <IconButton
                    icon="chevron-forward"
                    label="Next cover"
                    color="accent"
                    isDisabled={selectedIndex === SLOT_LABELS.length - 1}
                    onPress={() => setSelectedIndex(selectedIndex + 1)}
                />
            </View>
        </Field>
    );
}
