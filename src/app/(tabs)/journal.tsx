import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

// SLOT
export default function JournalScreen(): ReactNode {
    return <TabScreen title="Journal">{null}</TabScreen>;
}
