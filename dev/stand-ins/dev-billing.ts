import type { Purchase } from "@/models/purchase";
import type { Billing, Product } from "@/services/billing";

/** "fail" refuses purchases and restores; "offline" also fails to list the products. */
export type BillingMode = "succeed" | "cancel" | "fail" | "delay" | "offline";

export const BILLING_DELAY_MS = 6000;

const PRODUCTS: Product[] = [
    { productId: "supporter_pack", kind: "supporterPack", title: "Supporter Pack", displayPrice: "$4.99" },
    { productId: "tip_small", kind: "tip", title: "A bookmark", displayPrice: "$1.99" },
    { productId: "tip_medium", kind: "tip", title: "A coffee", displayPrice: "$3.99" },
    { productId: "tip_large", kind: "tip", title: "A paperback", displayPrice: "$9.99" },
];

let currentMode: BillingMode = "succeed";

/** Returns how the dev store currently responds. */
export function getBillingMode(): BillingMode {
    return currentMode;
}

/** Sets how the dev store responds, until the app reloads. */
export function setBillingMode(mode: BillingMode): void {
    currentMode = mode;
}

async function simulateRequest(failingModes: readonly BillingMode[]): Promise<void> {
    if (failingModes.includes(currentMode)) {
        throw new Error(`Store request failed: mode=${currentMode}`);
    }
    if (currentMode === "delay") {
        await new Promise((resolve) => setTimeout(resolve, BILLING_DELAY_MS));
    }
}

/** Returns a store that charges nothing, responds according to the current mode and keeps its purchases in memory. */
export function createDevBilling(): Billing {
    const purchases: Purchase[] = [];

    return {
        listProducts: async () => {
            await simulateRequest(["offline"]);
            return PRODUCTS;
        },
        buyProduct: async (productId) => {
            await simulateRequest(["offline", "fail"]);
            const product = PRODUCTS.find((candidate) => candidate.productId === productId);
            if (!product) {
                throw new Error(`Unknown product: productId=${productId}`);
            }
            if (currentMode === "cancel") {
                return null;
            }
            const date = Date.now();
            const purchase = { productId, kind: product.kind, date, receiptId: `dev-${date}-${purchases.length}` };
            purchases.push(purchase);
            return purchase;
        },
        restorePurchases: async () => {
            await simulateRequest(["offline", "fail"]);
            // Tips are consumable products, which app stores do not restore.
            return purchases.filter((purchase) => purchase.kind === "supporterPack");
        },
    };
}
