import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

// SLOT
export default function InsightsScreen(): ReactNode {
    return <TabScreen title="Insights">{null}</TabScreen>;
}
