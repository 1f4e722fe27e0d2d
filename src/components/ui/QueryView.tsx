import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { SCREEN_MARGIN } from "@/styles/layout";

import { EmptyState } from "./EmptyState";

interface QueryViewProps<Data> {
    query: Pick<UseQueryResult<Data>, "data" | "isError"> & { refetch: () => unknown };
    skeleton: ReactNode;
    children: (data: Data) => ReactNode;
}

/** Shows `skeleton` while `query` first loads, an error with a retry when it fails, and otherwise its data. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
    if (query.isError) {
        return (
            <View style={{ paddingHorizontal: SCREEN_MARGIN }}>
                <EmptyState
                    icon="alert-circle-outline"
                    title="This didn't load"
                    message="Nothing in your library has changed."
                >
                    <Button label="Try again" variant="secondary" onPress={() => query.refetch()} />
                </EmptyState>
            </View>
        );
    }
    return query.data === undefined ? skeleton : children(query.data);
}
