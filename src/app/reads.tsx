import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FilteredReadList } from "@/components/insights/FilteredReadList";
import { Screen } from "@/components/ui/Screen";
import { readFilterSchema } from "@/models/read-filter";

export default function ReadsScreen(): ReactNode {
    const filter = readFilterSchema.safeParse(useLocalSearchParams()).data;
    if (!filter) {
        return <Redirect href="/insights" />;
    }
    return (
        <Screen title="Insights">
            <FilteredReadList filter={filter} />
        </Screen>
    );
}
