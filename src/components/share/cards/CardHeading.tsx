import type { ReactNode } from "react";
import { View } from "react-native";

import { CardText, FittedCardText } from "./CardText";

interface CardHeadingProps {
    label: string;
    title?: string;
    titleSize?: number;
    isCentered?: boolean;
}

/** The uppercase label that opens a card, above its `title`. */
export function CardHeading({ label, title, titleSize = 44, isCentered }: CardHeadingProps): ReactNode {
    return (
        <View style={{ alignItems: isCentered ? "center" : "flex-start" }}>
            <CardText variant="label" color="textMuted" fontSize={16}>
                {label}
            </CardText>
            {title ? (
                <FittedCardText variant="serif" fontSize={titleSize}>
                    {title}
                </FittedCardText>
            ) : null}
        </View>
    );
}
