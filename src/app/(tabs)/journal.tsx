import type { ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { navigateToCapture } from "@/components/journal/entry-navigation";
import { ExportJournalButton } from "@/components/journal/ExportJournalButton";
import { JournalTimeline } from "@/components/journal/JournalTimeline";
import { TabScreen } from "@/components/ui/TabScreen";

export default function JournalScreen(): ReactNode {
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
            <JournalTimeline />
        </TabScreen>
    );
}
