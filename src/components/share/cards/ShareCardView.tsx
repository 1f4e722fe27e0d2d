import type { ReactNode } from "react";

import { useIsStyleLocked } from "@/hooks/share/use-is-style-locked";
import type { CardContent } from "@/models/share-card";

import { BookCardBody } from "./BookCardBody";
import { CalendarCardBody } from "./CalendarCardBody";
import { CardFrame, type CardFrameProps } from "./CardFrame";
import { QuoteCardBody } from "./QuoteCardBody";
import { ReaderCardBody } from "./ReaderCardBody";
import { ShelfCardBody } from "./ShelfCardBody";
import { YearCardBody } from "./YearCardBody";

interface ShareCardViewProps extends Omit<CardFrameProps, "hasWatermark" | "children"> {
    content: CardContent;
}

function CardBody({ content }: { content: CardContent }): ReactNode {
    switch (content.kind) {
        case "reader":
            return <ReaderCardBody content={content} />;
        case "year":
            return <YearCardBody content={content} />;
        case "calendar":
            return <CalendarCardBody content={content} />;
        case "book":
            return <BookCardBody content={content} />;
        case "quote":
            return <QuoteCardBody content={content} />;
        case "shelf":
            return <ShelfCardBody content={content} />;
    }
}

/** Draws a card for both the preview and the saved image, with the watermark whenever its style is locked. */
export function ShareCardView({ content, ...frameProps }: ShareCardViewProps): ReactNode {
    const isLocked = useIsStyleLocked(frameProps.cardStyle);
    return (
        <CardFrame {...frameProps} hasWatermark={isLocked}>
            <CardBody content={content} />
        </CardFrame>
    );
}
