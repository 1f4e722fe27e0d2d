import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { BookScreenLoader } from "@/components/book/BookScreenLoader";
import { ExportJournalButton } from "@/components/journal/ExportJournalButton";
import { JournalTimeline } from "@/components/journal/JournalTimeline";
import { Screen } from "@/components/ui/Screen";

export default function BookEntriesScreen(): ReactNode {
    const { bookId } = useLocalSearchParams<{ bookId: string }>();
    return (
        <BookScreenLoader bookId={bookId}>
            {({ book }) => (
                <Screen title={book.title} headerRight={<ExportJournalButton book={book} />}>
                    <SafeAreaView edges={["bottom"]} style={{ flex: 1 }}>
                        <JournalTimeline book={book} />
                    </SafeAreaView>
                </Screen>
            )}
        </BookScreenLoader>
    );
}
