import { type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { ChoiceCard } from "@/components/controls/ChoiceCard";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { AppText } from "@/components/ui/AppText";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { IMPORT_SOURCES, type ImportSource } from "@/importers/import-file";
import { SPACING } from "@/styles/layout";

import { SOURCE_GUIDES } from "./source-guides";
import { SourceSteps } from "./SourceSteps";

interface SourcePickerProps {
    selectedSource: ImportSource;
    onSelectSource: (source: ImportSource) => void;
    onChooseFile: () => void;
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs }, sources: { gap: SPACING.sm } });

/** Explains how to get each source's file. The selection affects only the guide: a file's content decides its source. */
export function SourcePicker({ selectedSource, onSelectSource, onChooseFile }: SourcePickerProps): ReactNode {
    const scrollRef = useRef<ScrollView>(null);

    // `layout.y` leaves out the heading, so the source stops where the first one starts, with its steps in view.
    function revealSource({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        scrollRef.current?.scrollTo({ y: layout.y });
    }

    return (
        <>
            <ScrollBody ref={scrollRef}>
                <View style={styles.heading}>
                    <AppText role="heading" aria-level={2} variant="heading">
                        Where are your books now?
                    </AppText>
                    <AppText color="textMuted">You’ll see a preview before anything is saved.</AppText>
                </View>
                <View role="radiogroup" aria-label="Source" style={styles.sources}>
                    {IMPORT_SOURCES.map((source) => {
                        const { name, icon, contents, steps } = SOURCE_GUIDES[source];
                        return (
                            <View key={source} onLayout={(event) => source === selectedSource && revealSource(event)}>
                                <ChoiceCard
                                    icon={icon}
                                    title={name}
                                    subtitle={contents}
                                    isSelected={source === selectedSource}
                                    onPress={() => onSelectSource(source)}
                                />
                                {source === selectedSource && <SourceSteps steps={steps} />}
                            </View>
                        );
                    })}
                </View>
            </ScrollBody>
            <ActionFooter>
                <Button label="Choose a file" icon="document-outline" onPress={onChooseFile} />
            </ActionFooter>
        </>
    );
}
