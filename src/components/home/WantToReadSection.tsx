import { router } from "expo-router";
import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { CoverStrip } from "@/components/cover/CoverStrip";
import { SurpriseSheet } from "@/components/shelf/SurpriseSheet";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import { useWantToReadPreview } from "@/hooks/home/use-home-books";
import { useIsWideLayout } from "@/hooks/theme/use-is-wide-layout";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";

/** The newest books in Want to Read, and "Surprise me". */
export function WantToReadSection(): ReactNode {
    const query = useWantToReadPreview();
    const openSheet = useOpenSheet();
    const coverWidth = useIsWideLayout() ? 94 : 76;

    return (
        <Section
            title="Want to read"
            action={<TextButton icon="shuffle" label="Surprise me" onPress={() => openSheet(<SurpriseSheet />)} />}
        >
            <QueryView query={query} skeleton={<SkeletonBlock height={coverWidth / COVER_ASPECT_RATIO} />}>
                {(books) =>
                    books.length === 0 ? (
                        <RowGroup>
                            <ListRow
                                icon="bookmark-outline"
                                title="Nothing on the pile"
                                titleVariant="title"
                                subtitle="Save a book you'd like to get to."
                                onPress={() => router.navigate("/add")}
                            />
                        </RowGroup>
                    ) : (
                        <CoverStrip
                            books={books}
                            coverWidth={coverWidth}
                            onPress={(book) => router.navigate(`/book/${book.id}`)}
                        />
                    )
                }
            </QueryView>
        </Section>
    );
}
