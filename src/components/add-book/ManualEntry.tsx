import { type ReactNode, useState } from "react";

import { AddBookForm } from "@/components/book-form/AddBookForm";
import { Button } from "@/components/controls/Button";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useIsbnLookup } from "@/hooks/add-book/use-catalog";
import type { Book } from "@/models/book";
import { type CatalogResult, OFFLINE_TITLE } from "@/models/catalog-search";

import { NoticeCard } from "@/components/ui/NoticeCard";

interface ManualEntryProps {
    initialFields: Partial<Book>;
    onAddAnother: (book: Book) => void;
}

function LookupNotice({ isbn13, result }: { isbn13: string; result: CatalogResult }): ReactNode {
    if (result.books.length > 0) {
        return null;
    }
    return (
        <NoticeCard
            icon={result.isOffline ? "cloud-offline-outline" : "barcode-outline"}
            title={result.isOffline ? OFFLINE_TITLE : "Not in the catalog"}
            message={`ISBN ${isbn13} is filled in for you.`}
        />
    );
}

/** The form for a new book. When `initialFields` has an ISBN, the catalog's details for it are filled in first. */
export function ManualEntry({ initialFields, onAddAnother }: ManualEntryProps): ReactNode {
    const [isLookupSkipped, setIsLookupSkipped] = useState(false);
    const isbn13 = isLookupSkipped ? null : (initialFields.isbn13 ?? null);
    const { data: result } = useIsbnLookup(isbn13);

    if (isbn13 && !result) {
        return (
            <>
                <BookRowsSkeleton rowCount={1} coverWidth={88} />
                <ScrollBody>
                    <NoticeCard icon="search-outline" title="Looking it up" message={`ISBN ${isbn13}`}>
                        <Button variant="secondary" label="Skip and type it" onPress={() => setIsLookupSkipped(true)} />
                    </NoticeCard>
                </ScrollBody>
            </>
        );
    }
    return (
        <AddBookForm
            initialFields={{ ...initialFields, ...result?.books[0] }}
            notice={isbn13 !== null && result && <LookupNotice isbn13={isbn13} result={result} />}
            onAddAnother={onAddAnother}
        />
    );
}
