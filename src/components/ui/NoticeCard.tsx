import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/styles/layout";

interface NoticeCardProps {
    icon: IconName;
    title: string;
    message: string;
    trailing?: ReactNode;
    children?: ReactNode;
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACING.xs, gap: 0 },
    content: { paddingBottom: SPACING.sm, gap: SPACING.sm },
});

/** A card that says what just happened, above other content. */
export function NoticeCard({ icon, title, message, trailing, children }: NoticeCardProps): ReactNode {
    return (
        <Card aria-live="polite" style={styles.card}>
            <ListRow icon={icon} title={title} titleVariant="bodyStrong" subtitle={message} trailing={trailing} />
            {Boolean(children) && <View style={styles.content}>{children}</View>}
        </Card>
    );
}
