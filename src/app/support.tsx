import type { ReactNode } from "react";

import { NoticeCard } from "@/components/ui/NoticeCard";
import { PurchaseHistory } from "@/components/support/PurchaseHistory";
import { Storefront } from "@/components/support/Storefront";
import { SupporterPackCard } from "@/components/support/SupporterPackCard";
import { SupportIntro } from "@/components/support/SupportIntro";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useServices } from "@/context/services-context";

export default function SupportScreen(): ReactNode {
    const { billing } = useServices();
    return (
        <Screen title="Support">
            {billing ? (
                <Storefront billing={billing} />
            ) : (
                <ScrollBody>
                    <SupportIntro />
                    <NoticeCard
                        icon="information-circle-outline"
                        title="Purchases are not available in this build"
                        message="Parchment cards are always free, and you can preview the other styles."
                    />
                    <SupporterPackCard />
                    <PurchaseHistory />
                </ScrollBody>
            )}
        </Screen>
    );
}
