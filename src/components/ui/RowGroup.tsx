import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "@/hooks/theme/create-styles-hook";

import { Card } from "./Card";

const useStyles = createStylesHook((colors) => ({
    group: { paddingVertical: 0, gap: 0 },
    dividedRow: { borderTopWidth: 1, borderColor: colors.border },
}));

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
    const styles = useStyles();
    return (
        <Card style={styles.group}>
            {(Children.toArray(children) as ReactElement[]).map((row, index) => (
                <View key={row.key} style={index > 0 && styles.dividedRow}>
                    {row}
                </View>
            ))}
        </Card>
    );
}
