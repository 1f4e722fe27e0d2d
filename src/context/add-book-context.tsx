import { createContext, type ReactNode, useState } from "react";

import type { Book } from "@/models/book";

import { useRequiredContext } from "./use-required-context";

interface AddBookDefaults {
    /** The fields with which the next book's form starts. */
    defaultFields: Partial<Book>;
    /** Makes the format, status, shelves and ownership of `book` the defaults. */
    copyDefaultsFrom: (book: Book) => void;
}

const AddBookContext = createContext<AddBookDefaults | null>(null);

/** Carries choices from one added book to the next, until the reader leaves Add Book. */
export function AddBookProvider({ children }: { children: ReactNode }): ReactNode {
    const [defaultFields, setDefaultFields] = useState<Partial<Book>>({});

    function copyDefaultsFrom({ format, status, shelfIds, isOwned }: Book): void {
        setDefaultFields({ format, status, shelfIds, isOwned });
    }

    return <AddBookContext value={{ defaultFields, copyDefaultsFrom }}>{children}</AddBookContext>;
}

/** Returns the defaults for the next book. */
export function useAddBookDefaults(): AddBookDefaults {
    return useRequiredContext(AddBookContext, "AddBookProvider");
}
