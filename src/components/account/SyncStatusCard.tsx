import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useTheme } from "@/context/theme-context";
import { useSyncNow } from "@/hooks/account/use-account";
import { computePercent } from "@/models/position";
import { describeSyncProgress, SYNC_CONDITION_LABELS, type SyncCondition } from "@/models/sync-labels";
import type { SyncProgress } from "@/models/sync-status";
import { SPACING } from "@/styles/layout";

import { SYNC_CONDITION_ICONS } from "./sync-icons";

const CONDITION_MESSAGES: Record<SyncCondition, string> = {
    syncing: "You can keep using Deckle while your library catches up.",
    synced: "Everything on this device is in your account, ready for your other devices.",
    incomplete: "Everything has synced except the changes below. They're safe on this device.",
    waiting: "Can't reach your account just now. Your changes are saved here and will sync by themselves.",
    failed: "This device couldn't save what it received. Free up some storage, then try again.",
    unauthorized: "Your changes are saved on this device, and will sync once you're signed in.",
};

const styles = StyleSheet.create({ card: { paddingVertical: 0 }, progress: { gap: SPACING.sm } });

/** The state of sync, its progress, and the action that moves it on. */
export function SyncStatusCard({
    condition,
    progress,
}: {
    condition: SyncCondition;
    progress?: SyncProgress;
}): ReactNode {
    const { colors } = useTheme();
    const syncNow = useSyncNow();
    return (
        <Card style={styles.card} aria-live="polite">
            <EmptyState
                icon={SYNC_CONDITION_ICONS[condition]}
                title={SYNC_CONDITION_LABELS[condition]}
                message={CONDITION_MESSAGES[condition]}
            >
                {progress && (
                    <View style={styles.progress}>
                        {progress.totalCount === null ? (
                            <ActivityIndicator color={colors.accent} aria-label="Sync progress" />
                        ) : (
                            <ProgressBar
                                label="Sync progress"
                                percent={computePercent(progress.completedCount, progress.totalCount)}
                            />
                        )}
                        <AppText variant="secondaryStrong" isCentered>
                            {describeSyncProgress(progress)}
                        </AppText>
                    </View>
                )}
                {condition === "unauthorized" && <Button label="Sign in" onPress={() => router.navigate("/sign-in")} />}
                {condition !== "unauthorized" && !progress && (
                    <Button
                        label="Sync now"
                        variant="secondary"
                        isBusy={syncNow.isPending}
                        onPress={() => syncNow.run()}
                    />
                )}
            </EmptyState>
        </Card>
    );
}
