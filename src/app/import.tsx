import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { ImportPreviewView } from "@/components/import/ImportPreviewView";
import { ImportProgressView } from "@/components/import/ImportProgressView";
import { ImportRefusalView } from "@/components/import/ImportRefusalView";
import { ImportResultView } from "@/components/import/ImportResultView";
import { SourcePicker } from "@/components/import/SourcePicker";
import { Screen } from "@/components/ui/Screen";
import { useImportFlow } from "@/hooks/import/use-import-flow";
import { IMPORT_SOURCES } from "@/importers/import-file";

export default function ImportScreen(): ReactNode {
    const { state, progress, chooseFile, changeOptions, confirmImport, cancelTask, returnToSources } = useImportFlow();
    const params = useLocalSearchParams<{ source?: string }>();
    const [source, setSource] = useState(IMPORT_SOURCES.find((name) => name === params.source) ?? "goodreads");

    return (
        <Screen title="Import">
            {state.stage === "source" && (
                <SourcePicker selectedSource={source} onSelectSource={setSource} onChooseFile={chooseFile} />
            )}
            {state.stage === "reading" && (
                <ImportProgressView
                    stage="reading"
                    message={state.fileName}
                    progress={progress}
                    onCancel={cancelTask}
                />
            )}
            {state.stage === "refused" && (
                <ImportRefusalView refusal={state} onChooseFile={chooseFile} onShowSources={returnToSources} />
            )}
            {state.stage === "preview" && (
                <ImportPreviewView
                    state={state}
                    onChangeOptions={changeOptions}
                    onConfirm={confirmImport}
                    onShowSources={returnToSources}
                />
            )}
            {state.stage === "saving" && (
                <ImportProgressView
                    stage="saving"
                    message="Keep this screen open until it’s done."
                    books={state.preview.summary.sampleBooks}
                    progress={progress}
                    onCancel={cancelTask}
                />
            )}
            {state.stage === "result" && <ImportResultView result={state.result} onShowSources={returnToSources} />}
        </Screen>
    );
}
