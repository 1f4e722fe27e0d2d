import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { AppText } from "@/components/ui/AppText";
import { INVALID_ISBN_MESSAGE } from "@/models/book";
import { type CatalogResult, isMistypedIsbn } from "@/models/catalog-search";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { navigateToManualEntry } from "./add-book-navigation";
import { NoticeCard } from "@/components/ui/NoticeCard";

const styles = StyleSheet.create({
    // The skeleton has its own screen margin.
    skeleton: { marginHorizontal: -SCREEN_MARGIN, marginTop: -SPACING.sm },
    prompt: { paddingTop: SPACING.lg, gap: SPACING.sm },
});

/** What follows the results for `query`: the loading state, or the way to the manual form. */
export function SearchFooter({ query, result }: { query: string; result: CatalogResult | undefined }): ReactNode {
    const buttonProps = { label: "Add manually", onPress: () => navigateToManualEntry(query) };
    if (!result) {
        return (
            <>
                <View style={styles.skeleton}>
                    <BookRowsSkeleton rowCount={3} />
                </View>
                <Button {...buttonProps} variant="secondary" />
            </>
        );
    }
    if (result.isOffline) {
        return null;
    }
    if (result.books.length > 0) {
        return (
            <View style={styles.prompt}>
                <AppText variant="secondary" color="textMuted" isCentered>
                    Not the one you mean?
                </AppText>
                <Button {...buttonProps} variant="secondary" />
            </View>
        );
    }
    const message = isMistypedIsbn(query)
        ? INVALID_ISBN_MESSAGE
        : "The catalog doesn't have every book. Add it yourself, starting from what you typed.";
    return (
        <NoticeCard icon="search-outline" title="No match in the catalog" message={message}>
            <Button {...buttonProps} />
        </NoticeCard>
    );
}
