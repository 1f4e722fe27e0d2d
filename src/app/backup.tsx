import type { ReactNode } from "react";

import { BackupSettings } from "@/components/backup/BackupSettings";
import { ExportFooter } from "@/components/backup/ExportFooter";
import { LibraryOverview } from "@/components/backup/LibraryOverview";
import { LibraryOverviewSkeleton } from "@/components/backup/LibraryOverviewSkeleton";
import { AppText } from "@/components/ui/AppText";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useLibrarySummary } from "@/hooks/backup/use-export-backup";
import { SPACING } from "@/styles/layout";

export default function BackupScreen(): ReactNode {
    const summaryQuery = useLibrarySummary();
    return (
        <Screen title="Export and restore">
            <ScrollBody>
                <QueryView query={summaryQuery} skeleton={<LibraryOverviewSkeleton />}>
                    {(summary) => (
                        <LibraryOverview
                            summary={summary}
                            title="Your library, in&nbsp;one&nbsp;file"
                            message={
                                summary.bookCount > 0
                                    ? "Every book, read, quote, note and cover. Keep it somewhere safe."
                                    : "There are no books here yet. If you have a backup, restore it below."
                            }
                        />
                    )}
                </QueryView>
                <BackupSettings />
                <AppText variant="secondary" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
                    The zip file also holds a spreadsheet in Goodreads’ format, for moving to another app. It has no
                    password, so anyone you give it to can read it.
                </AppText>
            </ScrollBody>
            <ExportFooter />
        </Screen>
    );
}
