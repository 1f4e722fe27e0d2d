import { router } from "expo-router";
import type { ReactNode } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import { useShelves } from "@/hooks/shelf/use-shelves";
import type { Book } from "@/models/book";

import { BookShelvesSheet } from "./BookShelvesSheet";

/** The custom shelves that `book` is on. Each opens its shelf, and the last chip changes them. */
export function BookShelvesSection({ book }: { book: Book }): ReactNode {
    const openSheet = useOpenSheet();
    const { data: shelves = [] } = useShelves();
    const bookShelves = shelves.filter((shelf) => book.shelfIds.includes(shelf.id));
    const isShelved = bookShelves.length > 0;

    return (
        <Section title="Shelves">
            <ChipRow>
                {bookShelves.map(({ id, name }) => (
                    <Chip
                        key={id}
                        icon="library-outline"
                        label={name}
                        onPress={() => router.dismissTo(`/shelves/${id}`, { withAnchor: true })}
                    />
                ))}
                <Chip
                    icon={isShelved ? "create-outline" : "add"}
                    label={isShelved ? "Change shelves" : "Add to a shelf"}
                    onPress={() => openSheet(<BookShelvesSheet book={book} />)}
                />
            </ChipRow>
        </Section>
    );
}
