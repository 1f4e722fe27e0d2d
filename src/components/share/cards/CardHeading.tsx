import type { ReactNode } from "react";
import { View } from "react-native";

import { CardText, FittedCardText } from "./CardText";

interface CardHeadingProps {
    label: string;
    title?: string;
    titleSize?: number;
    isCentered?: boolean;
}

/** A long title takes two smaller lines within this multiple of `titleSize`. A single word stays on one. */
const TITLE_HEIGHT_RATIO = 1.8;

/** The uppercase label that opens a card, above its `title`. */
export function CardHeading({ label, title, titleSize = 44, isCentered }: CardHeadingProps): ReactNode {
    return (
        <View style={{ alignItems: isCentered ? "center" : "flex-start" }}>
            <CardText variant="label" color="textMuted" fontSize={16}>
                {label}
            </CardText>
            {title ? (
                <FittedCardText
                    variant="serif"
                    fontSize={titleSize}
                    maxHeight={titleSize * TITLE_HEIGHT_RATIO}
                    maxLineCount={title.includes(" ") ? 2 : 1}
                    isCentered={isCentered}
                >
                    {title}
                </FittedCardText>
            ) : null}
        </View>
    );
}
