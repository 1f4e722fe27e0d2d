import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { Touchable } from "@/components/controls/Touchable";
import { CharacterCounter } from "@/components/journal/CharacterCounter";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { MAX_QUOTE_LENGTH } from "@/models/quote";
import { joinLines, toggleLineSelection } from "@/models/recognized-lines";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";

interface LinePickerProps {
    lines: string[];
    /** The lines kept from earlier pages, which count toward the limit. */
    earlierLines: string[];
    onDone: (selectedLines: string[]) => void;
    onAddPage: (selectedLines: string[]) => void;
}

const useStyles = createStylesHook((colors) => ({
    page: { padding: 0, gap: 0, overflow: "hidden" },
    line: {
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
    },
    selectedLine: { backgroundColor: colors.accentMuted },
    lineText: { flex: 1, fontSize: 15, lineHeight: 21 },
    summary: { alignItems: "center" },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    button: { flexGrow: 1 },
}));

/** Chooses which of the recognized `lines` belong to the quote. */
export function LinePicker({ lines, earlierLines, onDone, onAddPage }: LinePickerProps): ReactNode {
    const styles = useStyles();
    const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
    const selectedLines = lines.filter((_, index) => selectedIndexes.includes(index));
    const isAllSelected = selectedLines.length === lines.length;
    const quoteLength = joinLines([...earlierLines, ...selectedLines]).length;

    const rows = lines.map((line, index) => {
        const isSelected = selectedIndexes.includes(index);
        return (
            <Touchable
                key={index}
                role="checkbox"
                label={line}
                aria-checked={isSelected}
                onPress={() => setSelectedIndexes(toggleLineSelection(selectedIndexes, index))}
                style={[styles.line, isSelected && styles.selectedLine]}
            >
                <Icon
                    name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                    size={20}
                    color={isSelected ? "accent" : "textMuted"}
                />
                <AppText variant="quote" style={styles.lineText}>
                    {line}
                </AppText>
            </Touchable>
        );
    });

    return (
        <>
            <ScrollBody>
                <Section
                    title="Tap the first and last line"
                    action={
                        <TextButton
                            label={isAllSelected ? "Clear" : "Select all"}
                            onPress={() => setSelectedIndexes(isAllSelected ? [] : [...lines.keys()])}
                        />
                    }
                >
                    <Card style={styles.page}>{rows}</Card>
                </Section>
            </ScrollBody>
            <ActionFooter>
                <View style={styles.summary}>
                    <CharacterCounter length={quoteLength} maxLength={MAX_QUOTE_LENGTH} />
                </View>
                <View style={styles.buttons}>
                    <Button
                        label="Add next page"
                        variant="secondary"
                        isDisabled={quoteLength === 0}
                        onPress={() => onAddPage(selectedLines)}
                        style={styles.button}
                    />
                    <Button
                        label="Use these lines"
                        isDisabled={quoteLength === 0}
                        onPress={() => onDone(selectedLines)}
                        style={styles.button}
                    />
                </View>
            </ActionFooter>
        </>
    );
}
