import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BookScreenLoader } from "@/components/book/BookScreenLoader";
import { EditBookForm } from "@/components/book-form/EditBookForm";
import { Screen } from "@/components/ui/Screen";

export default function EditBookScreen(): ReactNode {
    const { bookId } = useLocalSearchParams<{ bookId: string }>();
    return (
        <BookScreenLoader bookId={bookId}>
            {(detail) => (
                <Screen title="Edit book">
                    <EditBookForm detail={detail} />
                </Screen>
            )}
        </BookScreenLoader>
    );
}
