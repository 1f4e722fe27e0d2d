import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useCurrentReads } from "@/hooks/home/use-home-books";
import { RADII, SPACING } from "@/styles/layout";
import { formatNumber } from "@/utils/number-format";

import { CurrentReadCard } from "./CurrentReadCard";

const styles = StyleSheet.create({ cards: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md } });

/** The most recently active of the `bookCount` books being read. */
export function CurrentReadsSection({ bookCount }: { bookCount: number }): ReactNode {
    const query = useCurrentReads();
    const hasMore = query.data !== undefined && bookCount > query.data.length;

    return (
        <Section
            title="Reading now"
            action={
                hasMore && (
                    <TextButton
                        label={`See all ${formatNumber(bookCount)}`}
                        onPress={() => router.navigate("/shelves/reading", { withAnchor: true })}
                    />
                )
            }
        >
            <QueryView query={query} skeleton={<SkeletonBlock height={162} borderRadius={RADII.card} />}>
                {(details) =>
                    details.length === 0 ? (
                        <RowGroup>
                            <ListRow
                                icon="book-outline"
                                title="Between books"
                                titleVariant="title"
                                subtitle="Choose your next read from your shelves."
                                onPress={() => router.navigate("/shelves")}
                            />
                        </RowGroup>
                    ) : (
                        <View style={styles.cards}>
                            {details.map((detail) => (
                                <CurrentReadCard key={detail.book.id} detail={detail} />
                            ))}
                        </View>
                    )
                }
            </QueryView>
        </Section>
    );
}
