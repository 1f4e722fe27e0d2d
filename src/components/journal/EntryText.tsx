import type { ReactNode } from "react";
import { Text } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { splitSearchMatches } from "@/models/journal-text";
import type { ColorName } from "@/styles/colors";
import type { TextVariant } from "@/styles/typography";

interface EntryTextProps {
    text: string;
    searchText: string;
    variant?: TextVariant;
    color?: ColorName;
}

const useStyles = createStylesHook((colors) => ({
    match: { color: colors.accent, backgroundColor: colors.accentMuted },
}));

/** An entry's `text`, with the words that match `searchText` highlighted. */
export function EntryText({ text, searchText, variant, color }: EntryTextProps): ReactNode {
    const styles = useStyles();
    return (
        <AppText variant={variant} color={color}>
            {splitSearchMatches(text, searchText).map((segment, index) =>
                segment.isMatch ? (
                    <Text key={index} style={styles.match}>
                        {segment.text}
                    </Text>
                ) : (
                    segment.text
                ),
            )}
        </AppText>
    );
}
