import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";

/** The account screen in Device mode. */
export function SignedOutNotice(): ReactNode {
    return (
        <ScrollBody>
            <EmptyState
                icon="phone-portrait-outline"
                title="Sync is off"
                message="Nothing leaves this device. Sign in to have the same library on your phone, your tablet and the web."
            >
                <Button label="Sign in" onPress={() => router.navigate("/sign-in")} />
            </EmptyState>
        </ScrollBody>
    );
}
