import type { ReactNode } from "react";

// SLOT
export function DiscoverSection(_props: { genre: string | null }): ReactNode {
    return null;
}
