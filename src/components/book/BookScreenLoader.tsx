import type { ReactNode } from "react";

import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { navigateBack } from "@/components/ui/navigate-back";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useBookDetail } from "@/hooks/book/use-book-detail";
import type { BookDetail } from "@/models/book-detail";

import { MissingBookNotice } from "./MissingBookNotice";

interface BookScreenLoaderProps {
    bookId: string;
    skeleton?: ReactNode;
    /** Renders the whole Screen. */
    children: (detail: BookDetail) => ReactNode;
}

/** Loads the book that a screen is about, and shows that screen's loading, error and missing states. */
export function BookScreenLoader({ bookId, skeleton, children }: BookScreenLoaderProps): ReactNode {
    const query = useBookDetail(bookId);
    if (query.data) {
        return children(query.data);
    }
    return (
        <Screen>
            <QueryView query={query} skeleton={skeleton ?? <BookRowsSkeleton rowCount={1} coverWidth={34} />}>
                {() => (
                    <ScrollBody>
                        <MissingBookNotice onLeave={navigateBack} />
                    </ScrollBody>
                )}
            </QueryView>
        </Screen>
    );
}
