import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { Redirect, Tabs } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import { useSetting } from "@/hooks/settings/use-settings";
import { useIsWideLayout } from "@/hooks/theme/use-is-wide-layout";

const TAB_BAR_HEIGHT = 58;

function createTabOptions(title: string, icon: IconName, selectedIcon: IconName): BottomTabNavigationOptions {
    return {
        title,
        tabBarAccessibilityLabel: title,
        tabBarIcon: ({ focused }) => (
            <Icon name={focused ? selectedIcon : icon} size={24} color={focused ? "accent" : "textMuted"} />
        ),
    };
}

export default function TabsLayout(): ReactNode {
    const { colors } = useTheme();
    const isOnboarded = useSetting("isOnboarded");
    const isWideLayout = useIsWideLayout();
    const insets = useSafeAreaInsets();

    if (!isOnboarded) {
        return <Redirect href="/onboarding" />;
    }
    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                tabBarPosition: isWideLayout ? "left" : "bottom",
                tabBarVariant: isWideLayout ? "material" : "uikit",
                tabBarLabelPosition: "below-icon",
                tabBarAllowFontScaling: false,
                tabBarInactiveTintColor: colors.textMuted,
                tabBarLabelStyle: { fontSize: 11, lineHeight: 15 },
                tabBarStyle: isWideLayout ? undefined : { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
            }}
        >
            <Tabs.Screen name="index" options={createTabOptions("Home", "home-outline", "home")} />
            <Tabs.Screen name="shelves" options={createTabOptions("Shelves", "library-outline", "library")} />
            <Tabs.Screen name="journal" options={createTabOptions("Journal", "create-outline", "create")} />
            <Tabs.Screen name="insights" options={createTabOptions("Insights", "stats-chart-outline", "stats-chart")} />
            <Tabs.Screen
                name="more"
                options={createTabOptions("More", "ellipsis-horizontal-outline", "ellipsis-horizontal")}
            />
        </Tabs>
    );
}
