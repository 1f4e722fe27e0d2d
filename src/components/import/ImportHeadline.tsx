import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CoverFan } from "@/components/cover/CoverFan";
import { AppText } from "@/components/ui/AppText";
import { StatTiles } from "@/components/ui/StatTiles";
import type { ImportSummary } from "@/importers/import-summary";
import { SPACING } from "@/styles/layout";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

import { SOURCE_GUIDES } from "./source-guides";

interface ImportHeadlineProps {
    summary: ImportSummary;
    title: string;
    /** Follows the source's name. */
    caption: string;
}

const styles = StyleSheet.create({ text: { marginTop: -SPACING.xs, marginBottom: SPACING.xs } });

/** Covers from the file, a title, and the new, merged and skipped counts. */
export function ImportHeadline({ summary, title, caption }: ImportHeadlineProps): ReactNode {
    const { name } = SOURCE_GUIDES[summary.source];
    // Kindle's title counts highlights, so its first tile has to say what it counts.
    const newLabel = summary.source === "kindle" ? pluralizeNoun(summary.newBookCount, "new book") : "new";
    return (
        <>
            <CoverFan books={summary.sampleBooks} coverWidth={72} />
            <View style={styles.text}>
                <AppText role="heading" aria-level={2} aria-live="polite" variant="display" isCentered>
                    {title}
                </AppText>
                <AppText variant="secondary" color="textMuted" isCentered>
                    {`${name} · ${caption}`}
                </AppText>
            </View>
            <StatTiles
                tiles={[
                    { value: formatNumber(summary.newBookCount), label: newLabel },
                    { value: formatNumber(summary.mergedRows.length), label: "merged" },
                    { value: formatNumber(summary.skippedRows.length), label: "skipped" },
                ]}
            />
        </>
    );
}
