import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { ManualEntry } from "@/components/add-book/ManualEntry";
import { Screen } from "@/components/ui/Screen";
import { useAddBookDefaults } from "@/context/add-book-context";
import { useShowToast } from "@/context/toast-context";
import { type Book, BOOK_STATUSES } from "@/models/book";
import { describeAddedBook } from "@/models/library-match";
import { parseIsbn } from "@/utils/isbn";

export default function ManualEntryScreen(): ReactNode {
    const params = useLocalSearchParams<{ title?: string; isbn?: string; status?: string; origin?: "scan" }>();
    const showToast = useShowToast();
    const { defaultFields, copyDefaultsFrom } = useAddBookDefaults();
    const [addedCount, setAddedCount] = useState(0);
    const routeFields = addedCount === 0 && {
        title: params.title,
        isbn13: parseIsbn(params.isbn ?? ""),
        status: BOOK_STATUSES.find((status) => status === params.status) ?? defaultFields.status,
    };

    function startNextBook(addedBook: Book): void {
        showToast({ message: describeAddedBook(addedBook) });
        copyDefaultsFrom(addedBook);
        if (params.origin === "scan") {
            router.dismissTo("/add/scan");
        } else {
            setAddedCount(addedCount + 1);
        }
    }

    return (
        <Screen title="New book">
            <ManualEntry
                key={addedCount}
                initialFields={{ ...defaultFields, ...routeFields }}
                onAddAnother={startNextBook}
            />
        </Screen>
    );
}
