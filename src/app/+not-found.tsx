import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";

export default function NotFoundScreen(): ReactNode {
    return (
        <Screen title="Deckle">
            <ScrollBody>
                <EmptyState
                    icon="compass-outline"
                    title="This page is missing"
                    message="The link doesn't lead anywhere in Deckle."
                >
                    <Button label="Go to Home" onPress={() => router.replace("/")} />
                </EmptyState>
            </ScrollBody>
        </Screen>
    );
}
