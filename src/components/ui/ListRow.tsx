import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { SPACING } from "@/styles/layout";
import { LARGE_TEXT_MIN_SCALE, type TextVariant } from "@/styles/typography";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface ListRowProps {
    title: string;
    titleVariant?: TextVariant;
    subtitle?: string;
    /** Short text at the end of the row, or under the title with large text. */
    value?: string;
    icon?: IconName;
    leading?: ReactNode;
    trailing?: ReactNode;
    isDestructive?: boolean;
    hasChevron?: boolean;
    /** Defaults to the title, subtitle and value. */
    accessibilityLabel?: string;
    onPress?: () => void;
}

const styles = StyleSheet.create({
    row: { minHeight: 52, paddingVertical: SPACING.sm, flexDirection: "row", alignItems: "center", gap: SPACING.md },
    text: { flex: 1 },
    value: { maxWidth: "45%", textAlign: "right" },
});

/** A row for a RowGroup. With `onPress`, the whole row is the target. */
export function ListRow(props: ListRowProps): ReactNode {
    const { title, subtitle, value, icon, isDestructive, onPress, hasChevron = true } = props;
    const hasLargeText = PixelRatio.getFontScale() >= LARGE_TEXT_MIN_SCALE;
    const valueText = Boolean(value) && (
        <AppText variant="secondary" color="textMuted" style={!hasLargeText && styles.value}>
            {value}
        </AppText>
    );
    const content = (
        <>
            {icon && <Icon name={icon} color={isDestructive ? "danger" : "accent"} />}
            {props.leading}
            <View style={styles.text}>
                <AppText variant={props.titleVariant} color={isDestructive ? "danger" : "text"} numberOfLines={3}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="secondary" color="textMuted">
                        {subtitle}
                    </AppText>
                )}
                {hasLargeText && valueText}
            </View>
            {!hasLargeText && valueText}
            {props.trailing}
        </>
    );

    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    const label = props.accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(", ");
    return (
        <Touchable label={label} onPress={onPress} style={styles.row}>
            {content}
            {hasChevron && <Icon name="chevron-forward" size={17} color="textMuted" />}
        </Touchable>
    );
}
