import type { ReactNode } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { useFindShelfBookIds } from "@/hooks/shelf/use-shelf-books";
import type { ShelfCriteria } from "@/models/shelf-query";
import { SPACING } from "@/styles/layout";

interface SelectAllButtonProps {
    criteria: ShelfCriteria;
    onSelect: (bookIds: string[]) => void;
}

/** The header button that selects every book that `criteria` matches, including those not yet scrolled to. */
export function SelectAllButton({ criteria, onSelect }: SelectAllButtonProps): ReactNode {
    const findBookIds = useFindShelfBookIds();
    return (
        <View style={{ flexShrink: 1, paddingRight: SPACING.sm + 2 }}>
            <TextButton label="Select all" onPress={() => findBookIds.run(criteria, onSelect)} />
        </View>
    );
}
