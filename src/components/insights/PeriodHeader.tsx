import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { formatPeriod, type Period } from "@/models/period";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";

interface PeriodHeaderProps {
    period: Period;
    /** Names the step in the buttons' labels. */
    unit: "period" | "month";
    /** Absent at the start of the range. */
    previousPeriod?: Period;
    /** Absent at the end of the range. */
    nextPeriod?: Period;
    onChange: (period: Period) => void;
    onOpenPicker: () => void;
}

const styles = StyleSheet.create({
    header: { marginBottom: -SPACING.sm, marginRight: -SPACING.sm - 2, flexDirection: "row", alignItems: "center" },
    picker: {
        minHeight: MIN_TOUCH_SIZE,
        marginRight: "auto",
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.xs,
    },
    title: { flexShrink: 1 },
});

/** The name of `period`, which opens a picker, and the buttons that step to its neighbors. */
export function PeriodHeader(props: PeriodHeaderProps): ReactNode {
    const { period, unit, previousPeriod, nextPeriod, onChange, onOpenPicker } = props;
    const title = formatPeriod(period);

    return (
        <View style={styles.header}>
            <Touchable label={`${title}, change ${unit}`} onPress={onOpenPicker} style={styles.picker}>
                <AppText variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
                    {title}
                </AppText>
                <Icon name="chevron-down" size={16} color="accent" />
            </Touchable>
            <IconButton
                icon="chevron-back"
                label={`Previous ${unit}`}
                color="accent"
                isDisabled={!previousPeriod}
                onPress={() => previousPeriod && onChange(previousPeriod)}
            />
            <IconButton
                icon="chevron-forward"
                label={`Next ${unit}`}
                color="accent"
                isDisabled={!nextPeriod}
                onPress={() => nextPeriod && onChange(nextPeriod)}
            />
        </View>
    );
}
