import { Switch } from "@gluestack-ui/themed";
import type { ReactNode } from "react";
import { Platform, Pressable } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useTheme } from "@/context/theme-context";
import { applyOpacity } from "@/styles/colors";

interface ToggleRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    value: boolean;
    onChange: (value: boolean) => void;
}

/** A ListRow with a switch. The whole row is the touch target, and the switch is the accessible control. */
export function ToggleRow({ title, subtitle, icon, value, onChange }: ToggleRowProps): ReactNode {
    const { colors, colorScheme } = useTheme();
    const thumbColor = colorScheme === "dark" ? colors.text : colors.surface;
    return (
        <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
            <ListRow
                title={title}
                subtitle={subtitle}
                icon={icon}
                trailing={
                    // The inner Pressable keeps a click on the switch from also reaching the row.
                    <Pressable accessible={false} tabIndex={-1}>
                        <Switch
                            accessible
                            aria-label={title}
                            aria-checked={Platform.OS === "web" ? undefined : value}
                            value={value}
                            onValueChange={onChange}
                            trackColor={{ false: applyOpacity(colors.textMuted, 0.45), true: colors.accent }}
                            thumbColor={thumbColor}
                            {...Platform.select({ web: { activeThumbColor: thumbColor } })}
                        />
                    </Pressable>
                }
            />
        </Pressable>
    );
}
