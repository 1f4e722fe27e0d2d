import type { ReactNode } from "react";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/context/today-context";
import type { DateOrder } from "@/importers/import-file";
import { parseDateText } from "@/importers/values/date-values";
import { formatDate } from "@/utils/date-format";

interface DateOrderSectionProps {
    /** A date cell that is valid in both orders. */
    ambiguousDate: string;
    dateOrder: DateOrder;
    onChange: (dateOrder: DateOrder) => void;
}

const DATE_ORDERS: DateOrder[] = ["dayFirst", "monthFirst"];

/** Asks whether a file's dates put the day or the month first, using one of them as the example. */
export function DateOrderSection({ ambiguousDate, dateOrder, onChange }: DateOrderSectionProps): ReactNode {
    const today = useToday();
    const question = `Your file has dates like ${ambiguousDate}. Which day is that?`;
    const options = DATE_ORDERS.flatMap((value) => {
        const date = parseDateText(ambiguousDate, value, today);
        return date === null ? [] : { value, label: formatDate(date) };
    });

    return (
        <Section title="Check your dates">
            <Card>
                <AppText>{question}</AppText>
                <SegmentedControl label="Date order" options={options} value={dateOrder} onChange={onChange} />
            </Card>
        </Section>
    );
}
