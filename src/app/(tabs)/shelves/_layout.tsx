import { Stack } from "expo-router";
import type { ReactNode } from "react";

// Keeps the list of shelves under a shelf that is opened from a link or from another tab.
export const unstable_settings = { anchor: "index" };

export default function ShelvesLayout(): ReactNode {
    return <Stack screenOptions={{ headerShown: false }} />;
}
