import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

// SLOT
export default function ShelvesScreen(): ReactNode {
    return <TabScreen title="Shelves">{null}</TabScreen>;
}
