import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useFinishOnboarding } from "@/hooks/settings/use-finish-onboarding";

const IMPORT_HIGHLIGHTS = [
    { icon: "library-outline", title: "Goodreads and StoryGraph", subtitle: "Shelves, ratings, reviews and dates." },
    { icon: "calendar-outline", title: "Bookmory", subtitle: "Daily logs, timers, notes and covers." },
    { icon: "chatbox-ellipses-outline", title: "Kindle", subtitle: "Every highlight and note." },
    { icon: "headset-outline", title: "Audible", subtitle: "Audiobooks, narrators and runtimes." },
] as const;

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
                    {IMPORT_HIGHLIGHTS.map((highlight) => (
                        <ListRow key={highlight.title} titleVariant="bodyStrong" {...highlight} />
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
