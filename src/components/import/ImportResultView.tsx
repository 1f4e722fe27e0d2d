import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { ImportResult } from "@/importers/importer";

import { ImportContentsSection } from "./ImportContentsSection";
import { ImportHeadline } from "./ImportHeadline";
import { MergedRowsSection } from "./MergedRowsSection";
import { OmittedFieldsSection } from "./OmittedFieldsSection";
import { SkippedRowsSection } from "./SkippedRowsSection";

interface ImportResultViewProps {
    result: ImportResult;
    onShowSources: () => void;
}

/** What an import added, merged and skipped. */
export function ImportResultView({ result, onShowSources }: ImportResultViewProps): ReactNode {
    return (
        <>
            <ScrollBody>
                <ImportHeadline summary={result} title="Import complete" caption="saved to your library" />
                <ImportContentsSection title="Also added" summary={result} />
                <SkippedRowsSection summary={result} />
                <OmittedFieldsSection summary={result} />
                <MergedRowsSection mergedRows={result.mergedRows} />
                <TextButton label="Import another file" onPress={onShowSources} />
            </ScrollBody>
            <ActionFooter>
                {result.source === "kindle" ? (
                    <Button label="See my highlights" onPress={() => router.dismissTo("/journal?kind=quote")} />
                ) : (
                    <Button label="See my shelves" onPress={() => router.dismissTo("/shelves")} />
                )}
            </ActionFooter>
        </>
    );
}
