import type { ReactNode } from "react";

// SLOT
export function OverdueReviewsBanner(): ReactNode {
    return null;
}
