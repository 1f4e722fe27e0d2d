import type { ReactNode } from "react";

// SLOT
export function SyncRow(): ReactNode {
    return null;
}
