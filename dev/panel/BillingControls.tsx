import type { ReactNode } from "react";

// SLOT
export function BillingControls(): ReactNode {
    return null;
}
