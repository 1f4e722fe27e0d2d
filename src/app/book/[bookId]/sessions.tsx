import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BookHeading } from "@/components/book/BookHeading";
import { BookScreenLoader } from "@/components/book/BookScreenLoader";
import { SessionHistory } from "@/components/progress/SessionHistory";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";

export default function SessionsScreen(): ReactNode {
    const { bookId } = useLocalSearchParams<{ bookId: string }>();
    return (
        <BookScreenLoader bookId={bookId}>
            {(detail) => (
                <Screen title="Sessions">
                    <ScrollBody>
                        <BookHeading book={detail.book} />
                        <SessionHistory detail={detail} />
                    </ScrollBody>
                </Screen>
            )}
        </BookScreenLoader>
    );
}
