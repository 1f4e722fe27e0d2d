import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { CardKind } from "@/models/share-card";

type NoticeKind = CardKind | "invalidLink";

const NOTICES: Record<NoticeKind, { title: string; message: string; actionLabel: string; href: Href }> = {
    invalidLink: {
        title: "No card to show",
        message: "This link doesn't lead to a card. You can make one from a book, a quote, a shelf or Insights.",
        actionLabel: "Go to Insights",
        href: "/insights",
    },
    reader: {
        title: "Your Reader Card is blank",
        message: "Add your name, a few genres and your favorite covers.",
        actionLabel: "Make my Reader Card",
        href: "/reader-card",
    },
    year: {
        title: "No finished books here yet",
        message: "Each book you finish adds its cover to your Year in Books.",
        actionLabel: "Go to Insights",
        href: "/insights",
    },
    calendar: {
        title: "Nothing logged that month",
        message: "Log some reading, and each day's cover appears on this card.",
        actionLabel: "Go to Insights",
        href: "/insights",
    },
    book: {
        title: "No card for this book",
        message: "A book gets its card once it's in your library and marked as finished.",
        actionLabel: "Go to Shelves",
        href: "/shelves",
    },
    quote: {
        title: "This quote isn't here",
        message: "It may have been deleted, or its book may be in Recently deleted.",
        actionLabel: "Go to Journal",
        href: "/journal",
    },
    shelf: {
        title: "No books on this shelf",
        message: "Add a book to it, or choose another shelf to share.",
        actionLabel: "Go to Shelves",
        href: "/shelves",
    },
};

/** Says why the card of `kind` cannot be drawn, and leads to where its content comes from. */
export function MissingCardNotice({ kind }: { kind: NoticeKind }): ReactNode {
    const { title, message, actionLabel, href } = NOTICES[kind];
    return (
        <ScrollBody>
            <EmptyState icon="images-outline" title={title} message={message}>
                <Button label={actionLabel} onPress={() => router.dismissTo(href)} />
            </EmptyState>
        </ScrollBody>
    );
}
