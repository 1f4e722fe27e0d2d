import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { OFFLINE_TITLE } from "@/models/catalog-search";
import { SPACING } from "@/styles/layout";

import { navigateToManualEntry } from "./add-book-navigation";
import { NoticeCard } from "@/components/ui/NoticeCard";

interface OfflineNoticeProps {
    /** The search text that the manual form keeps. */
    query?: string;
    hasBundledBooks: boolean;
    isRetrying: boolean;
    onRetry: () => void;
}

const styles = StyleSheet.create({
    actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    action: { flexGrow: 1 },
});

/** Says that the catalog is unreachable, and offers the manual form and a retry. */
export function OfflineNotice({ query = "", hasBundledBooks, isRetrying, onRetry }: OfflineNoticeProps): ReactNode {
    const consequence = hasBundledBooks ? "The books below came with the app." : "Everything else still works.";
    return (
        <NoticeCard
            icon="cloud-offline-outline"
            title={OFFLINE_TITLE}
            message={`The catalog can't be reached. ${consequence}`}
        >
            <View style={styles.actions}>
                <Button
                    variant="secondary"
                    label="Try again"
                    isBusy={isRetrying}
                    onPress={onRetry}
                    style={styles.action}
                />
                <Button label="Add manually" onPress={() => navigateToManualEntry(query)} style={styles.action} />
            </View>
        </NoticeCard>
    );
}
