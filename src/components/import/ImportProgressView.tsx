import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/controls/Button";
import { CoverFan } from "@/components/cover/CoverFan";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { ImportProgress, ImportStep } from "@/importers/import-task";
import type { BookCoverFields } from "@/models/book";

type Stage = "reading" | "saving";

interface ImportProgressViewProps {
    stage: Stage;
    message: string;
    progress: ImportProgress;
    books?: readonly BookCoverFields[];
    onCancel: () => void;
}

const STAGE_TITLES: Record<Stage, string> = { reading: "Reading your file", saving: "Shelving your books" };

const STEP_LABELS: Record<ImportStep, string> = {
    reading: "Opening the file",
    parsing: "Finding books",
    validating: "Finding books",
    indexing: "Checking for duplicates",
    matching: "Checking for duplicates",
    merging: "Comparing with your library",
    covers: "Copying covers",
    saving: "Saving",
};

/** The part of the bar, in percent, that each step of a stage fills. */
const STEP_RANGES: Record<Stage, Partial<Record<ImportStep, [start: number, end: number]>>> = {
    reading: {
        reading: [0, 25],
        parsing: [25, 55],
        validating: [55, 62],
        indexing: [62, 68],
        matching: [68, 82],
        merging: [82, 100],
    },
    saving: { indexing: [0, 3], matching: [3, 10], merging: [10, 20], covers: [20, 35], saving: [35, 100] },
};

const styles = StyleSheet.create({ content: { justifyContent: "center" } });

/** The progress of reading a file or saving an import, with a Cancel button. */
export function ImportProgressView({ stage, message, progress, books, onCancel }: ImportProgressViewProps): ReactNode {
    const [start, end] = STEP_RANGES[stage][progress.step] ?? [0, 0];
    const percent = Math.round(start + (end - start) * progress.fraction);

    // Cancel is not in a footer, where the second tap of a double tap on Import would press it.
    return (
        <ScrollBody contentContainerStyle={styles.content}>
            <EmptyState
                illustration={<CoverFan books={books} coverWidth={84} />}
                title={STAGE_TITLES[stage]}
                message={message}
            >
                <ProgressBar percent={percent} label={STAGE_TITLES[stage]} />
                <AppText variant="secondary" color="textMuted" isCentered>
                    {`${STEP_LABELS[progress.step]} · ${percent}%`}
                </AppText>
                <Button label="Cancel" variant="secondary" onPress={onCancel} />
            </EmptyState>
        </ScrollBody>
    );
}
