import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useTheme } from "@/context/theme-context";
import type { BillingOutcome } from "@/hooks/support/use-billing";

const OUTCOME_ROWS: Record<BillingOutcome, { icon: IconName; title: string; subtitle: string }> = {
    packBought: { icon: "heart", title: "Thank you", subtitle: "All five card styles are yours." },
    tipSent: { icon: "heart", title: "Thank you for the tip", subtitle: "It helps keep Deckle free." },
    cancelled: { icon: "close-circle-outline", title: "Purchase cancelled", subtitle: "You weren't charged." },
    refused: {
        icon: "alert-circle-outline",
        title: "The purchase didn't go through",
        subtitle: "Check your connection and payment method, then try again.",
    },
    restored: {
        icon: "checkmark-circle",
        title: "Supporter Pack restored",
        subtitle: "All five card styles are yours.",
    },
    nothingToRestore: {
        icon: "information-circle-outline",
        title: "No Supporter Pack to restore",
        subtitle: "Check that you're signed in to the store account that bought it.",
    },
    restoreFailed: {
        icon: "alert-circle-outline",
        title: "Couldn't restore purchases",
        subtitle: "Check your connection, then try again.",
    },
};

/** A spinner for a request that the store has not answered yet. */
export function StoreWaitRow({ title }: { title: string }): ReactNode {
    const { colors } = useTheme();
    return (
        <ListRow
            leading={<ActivityIndicator color={colors.accent} aria-hidden />}
            title={title}
            titleVariant="bodyStrong"
            subtitle="This can take a moment."
        />
    );
}

/** Says how a purchase or a restore ended. */
export function OutcomeRow({ outcome, onDismiss }: { outcome: BillingOutcome; onDismiss: () => void }): ReactNode {
    const row = OUTCOME_ROWS[outcome];
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(row.title);
    }, [row]);

    return (
        <ListRow
            {...row}
            titleVariant="bodyStrong"
            trailing={<IconButton icon="close" label="Dismiss" color="textMuted" onPress={onDismiss} />}
        />
    );
}
