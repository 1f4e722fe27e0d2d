import type { ReactNode } from "react";

// SLOT
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
    return children;
}
