import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useLibrary } from "@/context/library-context";
import { useAction } from "@/hooks/library/use-action";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import type { Purchase } from "@/models/purchase";
import type { Billing, Product } from "@/services/billing";
import { listPurchases, savePurchases } from "@/storage/purchase-storage";

export type BillingOutcome =
    "packBought" | "tipSent" | "cancelled" | "refused" | "restored" | "nothingToRestore" | "restoreFailed";

export interface BillingActions {
    isPending: boolean;
    /** How the latest request ended; null before the first and while one is pending. */
    outcome: BillingOutcome | null;
    buyProduct: (productId: string) => void;
    restorePurchases: () => void;
    dismissOutcome: () => void;
}

interface BillingResponse {
    outcome: BillingOutcome;
    purchases: Purchase[];
}

const SAVE_FAILURE_MESSAGE = "The store confirmed your purchase, but it couldn't be saved. Try Restore purchases.";

function includesSupporterPack(purchases: readonly Purchase[]): boolean {
    return purchases.some((purchase) => purchase.kind === "supporterPack");
}

async function requestPurchase(billing: Billing, productId: string): Promise<BillingResponse> {
    try {
        const purchase = await billing.buyProduct(productId);
        if (!purchase) {
            return { outcome: "cancelled", purchases: [] };
        }
        return { outcome: purchase.kind === "tip" ? "tipSent" : "packBought", purchases: [purchase] };
    } catch (error) {
        console.warn(`buyProduct failed: productId=${productId}`, error);
        return { outcome: "refused", purchases: [] };
    }
}

async function requestRestore(billing: Billing): Promise<BillingResponse> {
    try {
        const purchases = await billing.restorePurchases();
        return { outcome: includesSupporterPack(purchases) ? "restored" : "nothingToRestore", purchases };
    } catch (error) {
        console.warn("restorePurchases failed", error);
        return { outcome: "restoreFailed", purchases: [] };
    }
}

/** Loads the products that `billing` sells. */
export function useProducts(billing: Billing): UseQueryResult<Product[]> {
    // Prices follow the store account's region, so they are not kept between visits.
    return useQuery({ queryKey: ["products"], queryFn: () => billing.listProducts(), gcTime: 0 });
}

/** Loads the purchases recorded on this device, latest first. */
export function usePurchases(): UseQueryResult<Purchase[]> {
    return useLibraryQuery({ queryKey: ["purchases"], scopes: ["purchase"], loadData: listPurchases });
}

/** Buys and restores through `billing`. Only a purchase that it returns is recorded or sets `settings.supporter`. */
export function useBillingActions(billing: Billing): BillingActions {
    const { database, settingsStore } = useLibrary();
    const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

    async function applyResponse(pendingResponse: Promise<BillingResponse>): Promise<void> {
        setOutcome(null);
        const response = await pendingResponse;
        if (includesSupporterPack(response.purchases)) {
            await settingsStore.updateSettings({ supporter: true });
        }
        await database.write((transaction) => savePurchases(transaction, response.purchases));
        setOutcome(response.outcome);
    }

    const buy = useAction((id: string) => applyResponse(requestPurchase(billing, id)), SAVE_FAILURE_MESSAGE);
    const restore = useAction(() => applyResponse(requestRestore(billing)), SAVE_FAILURE_MESSAGE);

    return {
        isPending: buy.isPending || restore.isPending,
        outcome,
        buyProduct: (productId) => buy.run(productId),
        restorePurchases: () => restore.run(),
        dismissOutcome: () => setOutcome(null),
    };
}
