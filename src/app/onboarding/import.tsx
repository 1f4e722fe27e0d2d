import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { SOURCE_GUIDES } from "@/components/import/source-guides";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useFinishOnboarding } from "@/hooks/settings/use-finish-onboarding";
import { IMPORT_SOURCES } from "@/importers/import-file";

export default function OnboardingImportScreen(): ReactNode {
    const finishOnboarding = useFinishOnboarding();
    return (
        <Screen>
            <ScrollBody contentContainerStyle={{ justifyContent: "center" }}>
                <EmptyState
                    icon="download-outline"
                    title="Bring your books with you"
                    message="Import a file from another app now, or any time from More."
                />
                <RowGroup>
                    {IMPORT_SOURCES.map((source) => (
                        <ListRow
                            key={source}
                            icon={SOURCE_GUIDES[source].icon}
                            title={SOURCE_GUIDES[source].name}
                            titleVariant="bodyStrong"
                            subtitle={SOURCE_GUIDES[source].contents}
                            onPress={() => finishOnboarding({}, `/import?source=${source}`)}
                        />
                    ))}
                </RowGroup>
            </ScrollBody>
            <ActionFooter>
                <Button label="Import my library" onPress={() => finishOnboarding({}, "/import")} />
                <Button label="Start fresh" variant="secondary" onPress={() => finishOnboarding({})} />
            </ActionFooter>
        </Screen>
    );
}
