import type { ReactNode } from "react";

// SLOT
export function ReviewCopiesShelfRow(): ReactNode {
    return null;
}
