import type { ReactNode } from "react";

import { Sheet } from "@/components/sheet/Sheet";
import { QueryView } from "@/components/ui/QueryView";
import { useCloseSheet } from "@/context/sheet-context";
import { useBookDetail } from "@/hooks/book/use-book-detail";
import type { BookDetail } from "@/models/book-detail";

import { MissingBookNotice } from "./MissingBookNotice";

interface BookSheetLoaderProps {
    bookId: string;
    /** Renders the whole Sheet. */
    children: (detail: BookDetail) => ReactNode;
}

/** Loads the book that a sheet is about, and keeps it current while the sheet is open. */
export function BookSheetLoader({ bookId, children }: BookSheetLoaderProps): ReactNode {
    const query = useBookDetail(bookId);
    const closeSheet = useCloseSheet();
    if (query.isPending) {
        return null;
    }
    if (query.data) {
        return children(query.data);
    }
    return (
        <Sheet title="Book unavailable" header={false}>
            <QueryView query={query} skeleton={null}>
                {() => <MissingBookNotice onLeave={closeSheet} />}
            </QueryView>
        </Sheet>
    );
}
