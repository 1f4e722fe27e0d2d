import type { ReactNode } from "react";

// SLOT
export function ReaderCardRow(): ReactNode {
    return null;
}
