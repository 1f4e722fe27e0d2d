import type { ReactNode } from "react";

// SLOT
export function BackupReminderCard(): ReactNode {
    return null;
}
