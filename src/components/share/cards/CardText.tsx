import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { CARD_CONTENT_WIDTH, CARD_TEXT_VARIANTS, type CardColors } from "@/styles/card-design";
import { fitWrappedText } from "@/utils/text-wrap";

import { useCardAppearance } from "./card-context";

interface CardTextProps extends TextProps {
    variant?: keyof typeof CARD_TEXT_VARIANTS;
    color?: keyof CardColors;
    fontSize: number;
    /** A multiple of `fontSize`. */
    lineHeight?: number;
    isCentered?: boolean;
}

interface FittedCardTextProps extends CardTextProps {
    children: string;
    /** Defaults to the card's content width. */
    width?: number;
    maxHeight?: number;
    maxLineCount?: number;
}

const DEFAULT_LINE_HEIGHT = 1.3;
const MIN_FITTED_FONT_SIZE = 13;

/** Text in a card's colors. It ignores the system text scale, because it is part of an image. */
export function CardText(props: CardTextProps): ReactNode {
    const { variant = "sans", color = "text", fontSize, lineHeight, isCentered, style, ...textProps } = props;
    const { colors } = useCardAppearance();
    return (
        <Text
            allowFontScaling={false}
            style={[
                CARD_TEXT_VARIANTS[variant],
                { color: colors[color], fontSize, lineHeight: fontSize * (lineHeight ?? DEFAULT_LINE_HEIGHT) },
                isCentered && { textAlign: "center" },
                style,
            ]}
            {...textProps}
        />
    );
}

/** CardText that shrinks from `fontSize` until it fits, and is truncated only at the minimum size. */
export function FittedCardText(props: FittedCardTextProps): ReactNode {
    const { width = CARD_CONTENT_WIDTH, maxHeight, maxLineCount = 1, ...textProps } = props;
    const { fontSize, lineLimit, isTruncated } = fitWrappedText(props.children, {
        width,
        maxHeight,
        maxLineCount,
        minFontSize: MIN_FITTED_FONT_SIZE,
        maxFontSize: props.fontSize,
        lineHeight: props.lineHeight ?? DEFAULT_LINE_HEIGHT,
    });
    return (
        <CardText
            {...textProps}
            fontSize={fontSize}
            numberOfLines={isTruncated ? lineLimit : undefined}
            style={[{ maxWidth: width }, props.style]}
        />
    );
}
