import type { ReactNode } from "react";
import { Linking } from "react-native";

import { Button } from "@/components/controls/Button";
import { useAction } from "@/hooks/library/use-action";

/** Opens the app's page in the phone's Settings, where a denied permission can be granted. */
export function OpenSettingsButton(): ReactNode {
    const openSettings = useAction(() => Linking.openSettings(), "Couldn't open Settings.");
    return <Button variant="secondary" label="Open Settings" onPress={() => openSettings.run()} />;
}
