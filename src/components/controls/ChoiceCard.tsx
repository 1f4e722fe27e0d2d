import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { SPACING } from "@/styles/layout";

import { Touchable } from "./Touchable";

interface ChoiceCardProps {
    icon: IconName;
    title: string;
    subtitle: string;
    isSelected: boolean;
    onPress: () => void;
}

const useStyles = createStylesHook((colors) => ({
    card: { paddingVertical: SPACING.xs + 2 },
    selectedCard: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));

/** A large radio button with an explanation. */
export function ChoiceCard({ icon, title, subtitle, isSelected, onPress }: ChoiceCardProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable role="radio" label={`${title}. ${subtitle}`} aria-checked={isSelected} onPress={onPress}>
            <Card style={[styles.card, isSelected && styles.selectedCard]}>
                <ListRow
                    icon={icon}
                    title={title}
                    titleVariant="bodyStrong"
                    subtitle={subtitle}
                    trailing={
                        <Icon
                            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                            size={24}
                            color={isSelected ? "accent" : "textMuted"}
                        />
                    }
                />
            </Card>
        </Touchable>
    );
}
