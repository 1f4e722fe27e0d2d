import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";

/** Shown in a build that has no server address. */
export function SyncUnavailableNotice(): ReactNode {
    return (
        <ScrollBody>
            <EmptyState
                icon="cloud-offline-outline"
                title="This version has no accounts"
                message="Your library stays on this device. To take it to another one, export a backup and restore it there."
            >
                <Button label="Export a backup" variant="secondary" onPress={() => router.navigate("/backup")} />
            </EmptyState>
        </ScrollBody>
    );
}
