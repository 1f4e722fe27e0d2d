import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useLibrarySummary } from "@/hooks/backup/use-export-backup";

import { LibraryOverview } from "./LibraryOverview";
import { LibraryOverviewSkeleton } from "./LibraryOverviewSkeleton";

/** Confirms a restore with the totals that the library now has. */
export function RestoreResultStep(): ReactNode {
    const summaryQuery = useLibrarySummary();
    return (
        <>
            <ScrollBody aria-live="polite" contentContainerStyle={{ justifyContent: "center" }}>
                <QueryView query={summaryQuery} skeleton={<LibraryOverviewSkeleton />}>
                    {(summary) => (
                        <LibraryOverview
                            summary={summary}
                            title="Backup restored"
                            message="Here’s what your library holds now."
                        />
                    )}
                </QueryView>
            </ScrollBody>
            <ActionFooter>
                <Button label="Go to my library" onPress={() => router.dismissTo("/")} />
            </ActionFooter>
        </>
    );
}
