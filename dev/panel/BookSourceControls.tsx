import type { ReactNode } from "react";

// SLOT
export function BookSourceControls(): ReactNode {
    return null;
}
