import type { Purchase } from "@/models/purchase";

export interface Product {
    productId: string;
    kind: Purchase["kind"];
    title: string;
    /** Formatted by the store in the buyer's currency. */
    displayPrice: string;
}

/** An app store's billing. Each function rejects when the store refuses or is unreachable. */
export interface Billing {
    listProducts: () => Promise<Product[]>;
    /** Returns the verified purchase, or null when the buyer cancels. */
    buyProduct: (productId: string) => Promise<Purchase | null>;
    restorePurchases: () => Promise<Purchase[]>;
}
