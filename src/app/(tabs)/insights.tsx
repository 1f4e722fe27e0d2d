import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CalendarTab } from "@/components/calendar/CalendarTab";
import { ColorSchemeButton } from "@/components/controls/ColorSchemeButton";
import { IconButton } from "@/components/controls/IconButton";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { HabitsTab } from "@/components/habits/HabitsTab";
import { StatsTab } from "@/components/insights/StatsTab";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TabScreen } from "@/components/ui/TabScreen";
import { useToday } from "@/context/today-context";
import { getHabitsQuery } from "@/hooks/insights/use-habits";
import { usePrefetchOnFocus } from "@/hooks/library/use-library-prefetch";
import { getMonthPeriod, type Period } from "@/models/period";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

const TABS = [
    { value: "stats", label: "Stats" },
    { value: "calendar", label: "Calendar" },
    { value: "habits", label: "Habits" },
] as const;

type Tab = (typeof TABS)[number]["value"];

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs } });

export default function InsightsScreen(): ReactNode {
    const params = useLocalSearchParams<{ tab?: string }>();
    const [selectedTab, setSelectedTab] = useState<Tab>("stats");
    const tab = TABS.find(({ value }) => value === params.tab)?.value ?? selectedTab;
    const today = useToday();
    const [selectedPeriod, setSelectedPeriod] = useState<Period | null>(null);
    const [selectedMonth, setSelectedMonth] = useState<Period | null>(null);
    const month = selectedMonth ?? getMonthPeriod(today);
    usePrefetchOnFocus(getHabitsQuery(today));
    const shareButton = (
        <IconButton
            icon="share-outline"
            label="Share this month"
            onPress={() => router.navigate(`/share?card=calendar&month=${month}`)}
        />
    );

    // A link's `tab` parameter applies until the reader chooses. Setting it each time would render every navigator.
    function selectTab(newTab: Tab): void {
        setSelectedTab(newTab);
        if (params.tab !== undefined) {
            router.setParams({ tab: undefined });
        }
    }

    return (
        <TabScreen title="Insights" width="wide" headerRight={tab === "calendar" ? shareButton : <ColorSchemeButton />}>
            <View style={styles.tabs}>
                <SegmentedControl label="Insights section" options={TABS} value={tab} onChange={selectTab} />
            </View>
            {tab === "stats" && (
                <ScrollBody>
                    <StatsTab selectedPeriod={selectedPeriod} onSelectPeriod={setSelectedPeriod} />
                </ScrollBody>
            )}
            <CalendarTab isVisible={tab === "calendar"} month={month} onSelectMonth={setSelectedMonth} />
            {tab === "habits" && (
                <ScrollBody>
                    <HabitsTab />
                </ScrollBody>
            )}
        </TabScreen>
    );
}
