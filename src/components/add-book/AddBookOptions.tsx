import { router } from "expo-router";
import type { ReactNode } from "react";

import { DiscoverSection } from "@/components/discover/DiscoverSection";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";

import { replaceWithBook } from "./add-book-navigation";

const OPTIONS = [
    { href: "/add/scan", icon: "barcode-outline", title: "Scan barcode", subtitle: "One book, or a whole shelf" },
    { href: "/add/manual", icon: "create-outline", title: "Add manually", subtitle: "All it needs is a title" },
    {
        href: "/import",
        icon: "download-outline",
        title: "Import a library",
        subtitle: "Goodreads, StoryGraph and more",
    },
] as const;

/** The ways to add a book other than searching, shown while the search field is empty. */
export function AddBookOptions(): ReactNode {
    return (
        <ScrollBody keyboardDismissMode="on-drag">
            <RowGroup>
                {OPTIONS.map(({ href, ...rowProps }) => (
                    <ListRow
                        key={href}
                        {...rowProps}
                        titleVariant="bodyStrong"
                        accessibilityLabel={rowProps.title}
                        onPress={() => router.navigate(href)}
                    />
                ))}
            </RowGroup>
            <DiscoverSection genre={null} onAdded={replaceWithBook} />
        </ScrollBody>
    );
}
