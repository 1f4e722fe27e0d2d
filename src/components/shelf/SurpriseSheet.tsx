import type { ReactNode } from "react";

// SLOT
export function SurpriseSheet(): ReactNode {
    return null;
}
