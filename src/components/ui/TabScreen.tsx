import type { ReactNode } from "react";

import { ColorSchemeButton } from "@/components/controls/ColorSchemeButton";

import { Screen, type ScreenProps } from "./Screen";

/** The frame of a tab's first screen: no back button, and the light/dark toggle on the right. */
export function TabScreen(props: ScreenProps): ReactNode {
    return <Screen headerLeft={null} headerRight={<ColorSchemeButton />} {...props} />;
}
