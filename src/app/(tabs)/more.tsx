import { router } from "expo-router";
import type { ReactNode } from "react";

import { SyncRow } from "@/components/account/SyncRow";
import { BackupRow } from "@/components/backup/BackupRow";
import { ReaderCardRow } from "@/components/reader-card/ReaderCardRow";
import { AppearanceCard } from "@/components/settings/AppearanceCard";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { TabScreen } from "@/components/ui/TabScreen";
import { useServices } from "@/context/services-context";
import { useDeletedBooks } from "@/hooks/book/use-deleted-books";
import { formatNumber } from "@/utils/number-format";

export default function MoreScreen(): ReactNode {
    const { DevPanel } = useServices();
    const deletedCount = useDeletedBooks().data?.length;

    return (
        <TabScreen title="More">
            <ScrollBody>
                <ReaderCardRow />
                <Section title="Appearance">
                    <AppearanceCard />
                </Section>
                <Section title="Storage and backup">
                    <RowGroup>
                        <SyncRow />
                        <BackupRow />
                        <ListRow
                            icon="download-outline"
                            title="Import a library"
                            onPress={() => router.navigate("/import")}
                        />
                        <ListRow
                            icon="trash-outline"
                            title="Recently deleted"
                            value={deletedCount ? formatNumber(deletedCount) : undefined}
                            onPress={() => router.navigate("/recently-deleted")}
                        />
                    </RowGroup>
                </Section>
                <RowGroup>
                    <ListRow icon="heart-outline" title="Support Deckle" onPress={() => router.navigate("/support")} />
                    <ListRow
                        icon="information-circle-outline"
                        title="About and privacy"
                        onPress={() => router.navigate("/about")}
                    />
                </RowGroup>
                {DevPanel && <DevPanel />}
            </ScrollBody>
        </TabScreen>
    );
}
