import type { Billing } from "@/services/billing";

// SLOT
export function createDevBilling(): Billing | null {
    return null;
}
