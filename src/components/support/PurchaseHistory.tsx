import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { usePurchases } from "@/hooks/support/use-billing";
import { formatDate } from "@/utils/date-format";
import { toCalendarDate } from "@/utils/dates";

const PURCHASE_ROWS = {
    tip: { title: "Tip", icon: "heart-outline" },
    supporterPack: { title: "Supporter Pack", icon: "color-palette-outline" },
} as const;

/** Lists the purchases recorded on this device. Renders nothing when there are none. */
export function PurchaseHistory(): ReactNode {
    return (
        <QueryView query={usePurchases()} skeleton={null}>
            {(purchases) =>
                purchases.length > 0 && (
                    <Section title="Your support">
                        <RowGroup>
                            {purchases.map(({ receiptId, kind, date }) => (
                                <ListRow
                                    key={receiptId}
                                    {...PURCHASE_ROWS[kind]}
                                    value={formatDate(toCalendarDate(date))}
                                />
                            ))}
                        </RowGroup>
                    </Section>
                )
            }
        </QueryView>
    );
}
