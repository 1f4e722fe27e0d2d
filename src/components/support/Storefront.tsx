import type { ReactNode } from "react";

import { NoticeCard } from "@/components/ui/NoticeCard";
import { Button } from "@/components/controls/Button";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useBillingActions, useProducts } from "@/hooks/support/use-billing";
import type { Billing } from "@/services/billing";

import { OutcomeRow, StoreWaitRow } from "./BillingStatus";
import { PurchaseHistory } from "./PurchaseHistory";
import { SupporterPackCard } from "./SupporterPackCard";
import { SupportIntro } from "./SupportIntro";
import { TipJar } from "./TipJar";

/** Sells the Supporter Pack and tips through `billing`, and restores earlier purchases. */
export function Storefront({ billing }: { billing: Billing }): ReactNode {
    const { data: products = [], isFetching, refetch } = useProducts(billing);
    const { isPending, outcome, buyProduct, restorePurchases, dismissOutcome } = useBillingActions(billing);
    const pack = products.find((product) => product.kind === "supporterPack");
    const tips = products.filter((product) => product.kind === "tip");

    return (
        <>
            <ScrollBody>
                <SupportIntro />
                <SupporterPackCard>
                    {pack && (
                        <Button
                            label={`Get the pack for ${pack.displayPrice}`}
                            isDisabled={isPending}
                            onPress={() => buyProduct(pack.productId)}
                        />
                    )}
                </SupporterPackCard>
                {isFetching && (
                    <RowGroup>
                        <StoreWaitRow title="Getting prices" />
                    </RowGroup>
                )}
                {!isFetching && products.length === 0 && (
                    <NoticeCard
                        icon="cloud-offline-outline"
                        title="Couldn't reach the store"
                        message="Check your connection. The rest of Deckle works without it."
                    >
                        <Button label="Try again" variant="secondary" onPress={() => void refetch()} />
                    </NoticeCard>
                )}
                {tips.length > 0 && <TipJar tips={tips} isDisabled={isPending} onBuy={buyProduct} />}
                <PurchaseHistory />
                <Button label="Restore purchases" variant="plain" isDisabled={isPending} onPress={restorePurchases} />
            </ScrollBody>
            {(isPending || outcome !== null) && (
                <ActionFooter role="status">
                    {outcome ? (
                        <OutcomeRow outcome={outcome} onDismiss={dismissOutcome} />
                    ) : (
                        <StoreWaitRow title="Waiting for the store" />
                    )}
                </ActionFooter>
            )}
        </>
    );
}
