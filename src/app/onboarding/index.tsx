import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { ChoiceCard } from "@/components/controls/ChoiceCard";
import { TextButton } from "@/components/controls/TextButton";
import { CoverFan } from "@/components/cover/CoverFan";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useServices } from "@/context/services-context";
import { useFinishOnboarding } from "@/hooks/settings/use-finish-onboarding";
import { useUpdateSettings } from "@/hooks/settings/use-settings";
import { SPACING } from "@/styles/layout";

const STORAGE_CHOICES = [
    {
        value: "device",
        icon: "phone-portrait-outline",
        title: "On this device",
        subtitle: "Nothing leaves your device.",
    },
    {
        value: "backup",
        icon: "archive-outline",
        title: "With a backup file",
        subtitle: "Save a copy wherever you like.",
    },
    {
        value: "account",
        icon: "sync-outline",
        title: "With a free account",
        subtitle: "Sync phones, tablets and the web.",
    },
] as const;

/** Below this window height the illustration shrinks, which brings the last choice into view. */
const MIN_HEIGHT_FOR_LARGE_COVERS = 700;

type StorageChoice = (typeof STORAGE_CHOICES)[number]["value"];

export default function OnboardingScreen(): ReactNode {
    const { serverTransport } = useServices();
    const updateSettings = useUpdateSettings();
    const finishOnboarding = useFinishOnboarding();
    const [selectedChoice, setSelectedChoice] = useState<StorageChoice>("device");
    const choices = STORAGE_CHOICES.filter(({ value }) => value !== "account" || serverTransport !== null);
    const coverWidth = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_COVERS ? 96 : 52;
    const settings = { isBackupReminderEnabled: selectedChoice === "backup" };

    function handleContinue(): void {
        if (selectedChoice === "account") {
            finishOnboarding(settings, "/sign-in");
        } else {
            updateSettings.run(settings, () => router.navigate("/onboarding/import"));
        }
    }

    return (
        <Screen headerLeft={null}>
            <ScrollBody style={{ marginTop: -SPACING.xl }} contentContainerStyle={{ justifyContent: "center" }}>
                <EmptyState
                    illustration={<CoverFan coverWidth={coverWidth} />}
                    title={"Your reading life,\nkept your way"}
                    message="No ads, no feed, no account needed."
                />
                <View
                    role="radiogroup"
                    aria-label="Where to keep your library"
                    style={{ gap: SPACING.md, marginTop: -SPACING.md }}
                >
                    {choices.map(({ value, ...choice }) => (
                        <ChoiceCard
                            key={value}
                            {...choice}
                            isSelected={value === selectedChoice}
                            onPress={() => setSelectedChoice(value)}
                        />
                    ))}
                </View>
            </ScrollBody>
            <ActionFooter style={{ gap: 0 }}>
                <Button label="Continue" onPress={handleContinue} />
                <TextButton label="Restore from a backup" onPress={() => finishOnboarding(settings, "/restore")} />
            </ActionFooter>
        </Screen>
    );
}
