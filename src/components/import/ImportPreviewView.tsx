import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { ToggleRow } from "@/components/controls/ToggleRow";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { navigateBack } from "@/components/ui/navigate-back";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { PreviewState } from "@/hooks/import/use-import-flow";
import type { ImportOptions } from "@/importers/import-file";
import type { ImportSummary } from "@/importers/import-summary";
import { formatCount } from "@/utils/number-format";

import { DateOrderSection } from "./DateOrderSection";
import { ImportContentsSection } from "./ImportContentsSection";
import { ImportHeadline } from "./ImportHeadline";
import { MergedRowsSection } from "./MergedRowsSection";
import { OmittedFieldsSection } from "./OmittedFieldsSection";
import { SkippedRowsSection } from "./SkippedRowsSection";
import { StatusMappingSection } from "./StatusMappingSection";

interface ImportPreviewViewProps {
    state: PreviewState;
    onChangeOptions: (changes: Partial<ImportOptions>) => void;
    onConfirm: () => void;
    onShowSources: () => void;
}

function formatMainCount({ source, highlightCount, newBookCount, mergedRows }: ImportSummary): string {
    if (source === "kindle" && highlightCount > 0) {
        return formatCount(highlightCount, "highlight");
    }
    return formatCount(newBookCount + mergedRows.length, "book");
}

/** What a file holds and what importing it would do, with the reader's choices. */
export function ImportPreviewView(props: ImportPreviewViewProps): ReactNode {
    const { state, onChangeOptions, onConfirm, onShowSources } = props;
    const { options } = state;
    const { summary, request } = state.preview;
    const countText = formatMainCount(summary);
    const hasErasedBooks =
        request.options.includesErasedBooks || summary.skippedRows.some((row) => row.reason === "erased");

    return (
        <>
            <ScrollBody>
                <ImportHeadline
                    summary={summary}
                    title={summary.hasChanges ? `${countText} found` : "Nothing new to import"}
                    caption={summary.hasChanges ? "nothing is saved until you confirm" : "your library stays as it is"}
                />
                {summary.hasChanges && summary.ambiguousDate !== null && (
                    <DateOrderSection
                        ambiguousDate={summary.ambiguousDate}
                        dateOrder={options.dateOrder}
                        onChange={(dateOrder) => onChangeOptions({ dateOrder })}
                    />
                )}
                {summary.hasChanges && (
                    <StatusMappingSection summary={summary} options={options} onChangeOptions={onChangeOptions} />
                )}
                <SkippedRowsSection summary={summary} />
                {hasErasedBooks && (
                    <RowGroup>
                        <ToggleRow
                            title="Bring back books I deleted"
                            subtitle="Imports them again from this file."
                            value={options.includesErasedBooks}
                            onChange={(includesErasedBooks) => onChangeOptions({ includesErasedBooks })}
                        />
                    </RowGroup>
                )}
                <OmittedFieldsSection summary={summary} />
                <MergedRowsSection mergedRows={summary.mergedRows} />
                <ImportContentsSection title="Coming with them" summary={summary} />
                <TextButton label="Choose another file" onPress={onShowSources} />
            </ScrollBody>
            <ActionFooter>
                {summary.hasChanges ? (
                    <Button label={`Import ${countText}`} isBusy={options !== request.options} onPress={onConfirm} />
                ) : (
                    <Button label="Done" onPress={navigateBack} />
                )}
            </ActionFooter>
        </>
    );
}
