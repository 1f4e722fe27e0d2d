import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { navigateToCapture } from "@/components/journal/entry-navigation";
import { ExportJournalButton } from "@/components/journal/ExportJournalButton";
import { JournalTimeline } from "@/components/journal/JournalTimeline";
import { TabScreen } from "@/components/ui/TabScreen";
import { ENTRY_KINDS } from "@/models/journal-entry";

export default function JournalScreen(): ReactNode {
    const params = useLocalSearchParams<{ kind?: string }>();
    const kind = ENTRY_KINDS.find((entryKind) => entryKind === params.kind);

    return (
        <TabScreen
            title="Journal"
            headerLeft={
                <>
                    <IconButton icon="camera-outline" label="Capture a quote" onPress={navigateToCapture} />
                    <ExportJournalButton />
                </>
            }
        >
            <JournalTimeline key={kind} initialKind={kind} />
        </TabScreen>
    );
}
