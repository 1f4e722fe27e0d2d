import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import type { BookCoverFields } from "@/models/book";

import { CoverStack } from "./CoverStack";

interface ShelfRowProps {
    title: string;
    subtitle: string;
    /** The first three are shown. */
    books: readonly BookCoverFields[];
    onPress: () => void;
}

/** A shelf in a RowGroup, with a stack of its covers. */
export function ShelfRow({ books, ...props }: ShelfRowProps): ReactNode {
    return <ListRow titleVariant="title" leading={<CoverStack books={books} />} {...props} />;
}
