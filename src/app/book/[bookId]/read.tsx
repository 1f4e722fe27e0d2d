import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BookScreenLoader } from "@/components/book/BookScreenLoader";
import { EditReadForm } from "@/components/read/EditReadForm";
import { Screen } from "@/components/ui/Screen";
import { formatReadName } from "@/models/read-labels";

export default function EditReadScreen(): ReactNode {
    const { bookId, readId } = useLocalSearchParams<{ bookId: string; readId?: string }>();
    return (
        <BookScreenLoader bookId={bookId}>
            {(detail) => {
                const read = detail.reads.find(({ id }) => id === readId);
                return (
                    <Screen title={read ? formatReadName(detail.reads.indexOf(read)) : "Past read"}>
                        <EditReadForm detail={detail} read={read} />
                    </Screen>
                );
            }}
        </BookScreenLoader>
    );
}
