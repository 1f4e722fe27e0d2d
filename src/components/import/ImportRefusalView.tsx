import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/controls/Button";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { RefusedState } from "@/hooks/import/use-import-flow";

interface ImportRefusalViewProps {
    refusal: RefusedState;
    onChooseFile: () => void;
    onShowSources: () => void;
}

const styles = StyleSheet.create({ content: { justifyContent: "center" } });

/** Says why a file cannot be imported, and what to do instead. */
export function ImportRefusalView({ refusal, onChooseFile, onShowSources }: ImportRefusalViewProps): ReactNode {
    const { fileName, message, isDeckleBackup } = refusal;
    return (
        <>
            <ScrollBody contentContainerStyle={styles.content}>
                <EmptyState
                    icon={isDeckleBackup ? "archive-outline" : "alert-circle-outline"}
                    title={isDeckleBackup ? "That’s a backup" : "Can’t import this file"}
                    message={message}
                >
                    <RowGroup>
                        <ListRow icon="document-outline" title={fileName} subtitle="Your library wasn’t changed." />
                    </RowGroup>
                </EmptyState>
            </ScrollBody>
            <ActionFooter>
                {isDeckleBackup && <Button label="Go to Restore" onPress={() => router.navigate("/restore")} />}
                <Button
                    label="Choose another file"
                    variant={isDeckleBackup ? "secondary" : "primary"}
                    onPress={onChooseFile}
                />
                {!isDeckleBackup && <Button label="How to get the file" variant="secondary" onPress={onShowSources} />}
            </ActionFooter>
        </>
    );
}
