import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { AddBookOptions } from "@/components/add-book/AddBookOptions";
import { SearchResults } from "@/components/add-book/SearchResults";
import { SearchField } from "@/components/form/SearchField";
import { Screen } from "@/components/ui/Screen";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

const styles = StyleSheet.create({
    search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});

export default function AddBookScreen(): ReactNode {
    const params = useLocalSearchParams();
    const [text, setText] = useState(typeof params.query === "string" ? params.query : "");
    const query = text.trim();
    return (
        <Screen title="Add a book">
            <SearchField
                label="Search the catalog"
                placeholder="Title, author or ISBN"
                value={text}
                onChangeText={setText}
                style={styles.search}
            />
            {query === "" ? <AddBookOptions /> : <SearchResults query={query} />}
        </Screen>
    );
}
