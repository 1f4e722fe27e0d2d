import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useShowToast } from "@/context/toast-context";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";

import { insertGeneratedLibrary } from "../library/generated-library";
import { insertSampleLibrary } from "../library/sample-library";

const GENERATED_BOOK_COUNTS = [500, 5000, 50_000];

/** Fills the library with the sample books, or with generated ones for benchmarks. */
export function LibraryControls(): ReactNode {
    const showToast = useShowToast();
    const loadSample = useLibraryMutation(insertSampleLibrary);
    const loadGenerated = useLibraryMutation((transaction, bookCount: number) =>
        insertGeneratedLibrary(transaction, bookCount),
    );
    const reportLoaded = (): void => showToast({ message: "Library loaded" });

    return (
        <Section title="Developer: library">
            <RowGroup>
                <ListRow
                    icon="flask-outline"
                    title="Load the sample library"
                    onPress={() => loadSample.run(undefined, reportLoaded)}
                />
                {GENERATED_BOOK_COUNTS.map((bookCount) => (
                    <ListRow
                        key={bookCount}
                        icon="layers-outline"
                        title={`Generate ${bookCount} books`}
                        onPress={() => loadGenerated.run(bookCount, reportLoaded)}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
