import type { ReactNode } from "react";

// SLOT
export function ServerControls(): ReactNode {
    return null;
}
