import { type ReactNode, useState } from "react";
import { type Control, useFormState } from "react-hook-form";

import { Touchable } from "@/components/controls/Touchable";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { BookFormValues } from "@/models/book-form";

interface CollapsibleFieldsProps {
    control: Control<BookFormValues>;
    /** An error in any of these fields expands the group. */
    names: readonly (keyof BookFormValues)[];
    icon: IconName;
    title: string;
    summary: string;
    children: ReactNode;
}

/** A group of rarely used fields, collapsed at first. */
export function CollapsibleFields({
    control,
    names,
    icon,
    title,
    summary,
    children,
}: CollapsibleFieldsProps): ReactNode {
    const [isExpanded, setIsExpanded] = useState(false);
    const { errors } = useFormState({ control, name: names });
    if (!isExpanded && names.some((name) => errors[name])) {
        setIsExpanded(true);
    }

    return (
        <>
            <Touchable label={title} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
                <RowGroup>
                    <ListRow
                        icon={icon}
                        title={title}
                        titleVariant="bodyStrong"
                        subtitle={summary}
                        trailing={
                            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={17} color="textMuted" />
                        }
                    />
                </RowGroup>
            </Touchable>
            {isExpanded && children}
        </>
    );
}
