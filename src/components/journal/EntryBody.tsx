import { useRecyclingState } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { Touchable } from "@/components/controls/Touchable";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { JournalEntry } from "@/models/journal-entry";
import { ENTRY_KIND_LABELS } from "@/models/journal-labels";
import { addQuotationMarks, createSearchExcerpt } from "@/models/journal-text";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";

import { navigateToEntry } from "./entry-navigation";
import { EntryText } from "./EntryText";

interface EntryBodyProps {
    entry: JournalEntry;
    searchText: string;
    /** Called just before expanded text is shortened again. */
    onCollapse?: () => void;
}

const useStyles = createStylesHook((colors) => ({
    // The target reaches into the card's padding, so that one line of text is still a touch target tall.
    target: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.md, paddingVertical: SPACING.md, gap: SPACING.sm },
    comment: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderColor: colors.accent },
    toggle: { marginVertical: -SPACING.sm, alignItems: "flex-start" },
}));

/** An entry's text and comment, which open the editor. Long text is shortened until the reader expands it. */
export function EntryBody({ entry, searchText, onCollapse }: EntryBodyProps): ReactNode {
    const { kind, id, text } = entry;
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
    const comment = entry.comment ?? "";
    const shownText = isExpanded ? text : createSearchExcerpt(text, searchText);
    const shownComment = isExpanded ? comment : createSearchExcerpt(comment, searchText);
    const isExpandable = isExpanded || shownText !== text || shownComment !== comment;

    function toggleExpansion(): void {
        if (isExpanded) {
            onCollapse?.();
        }
        setIsExpanded(!isExpanded);
    }

    return (
        <>
            <Touchable
                label={`${ENTRY_KIND_LABELS[kind]}: ${shownText}${shownComment && ` Comment: ${shownComment}`}`}
                accessibilityHint="Opens it for editing"
                onPress={() => navigateToEntry({ kind, entryId: id })}
                style={styles.target}
            >
                {kind === "quote" ? (
                    <EntryText text={addQuotationMarks(shownText)} searchText={searchText} variant="quote" />
                ) : (
                    <EntryText text={shownText} searchText={searchText} />
                )}
                {shownComment !== "" && (
                    <View style={styles.comment}>
                        <EntryText text={shownComment} searchText={searchText} color="textMuted" />
                    </View>
                )}
            </Touchable>
            {isExpandable && (
                <View style={styles.toggle}>
                    <TextButton label={isExpanded ? "Show less" : "Show more"} onPress={toggleExpansion} />
                </View>
            )}
        </>
    );
}
