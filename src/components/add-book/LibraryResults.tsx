import { router } from "expo-router";
import type { ReactNode } from "react";

import { BookRow } from "@/components/book/BookRow";
import { Icon } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useBookChoices } from "@/hooks/book/use-book-choices";
import { describeLibraryBook } from "@/models/library-match";

const MAX_RESULT_COUNT = 2;

/** The library's books that match `query`, shown once it is specific enough to name only one or two. */
export function LibraryResults({ query }: { query: string }): ReactNode {
    const { data: books = [] } = useBookChoices(query);
    if (books.length === 0 || books.length > MAX_RESULT_COUNT) {
        return null;
    }
    return (
        <Section title="Already in your library">
            <RowGroup>
                {books.map((book) => (
                    <BookRow
                        key={book.id}
                        book={book}
                        detail={describeLibraryBook(book)}
                        trailing={<Icon name="chevron-forward" size={17} color="textMuted" />}
                        onPress={() => router.navigate(`/book/${book.id}`)}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
