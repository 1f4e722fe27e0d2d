import type { ReactNode } from "react";

// SLOT
export function BackupRow(): ReactNode {
    return null;
}
