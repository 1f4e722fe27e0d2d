import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWideLayout } from "@/hooks/theme/use-is-wide-layout";

/** Returns the bottom safe area of the calling screen, which is 0 above a bottom tab bar. */
export function useBottomInset(): number {
    const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
    const hasSideRail = useIsWideLayout();
    const insets = useSafeAreaInsets();
    return isInTab && !hasSideRail ? 0 : insets.bottom;
}
