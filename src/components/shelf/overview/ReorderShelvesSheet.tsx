import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Sheet } from "@/components/sheet/Sheet";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { useCloseSheet } from "@/context/sheet-context";
import { useMoveShelf, useShelves } from "@/hooks/shelf/use-shelves";
import { SPACING } from "@/styles/layout";

const styles = StyleSheet.create({ buttons: { flexDirection: "row", marginRight: -SPACING.sm } });

/** Moves custom shelves up and down. Each move is saved at once. */
export function ReorderShelvesSheet(): ReactNode {
    const closeSheet = useCloseSheet();
    const shelvesQuery = useShelves();
    const moveShelf = useMoveShelf();

    return (
        <Sheet title="Reorder shelves" footer={<Button label="Done" onPress={closeSheet} />}>
            <QueryView query={shelvesQuery} skeleton={<SkeletonBlock height={122} />}>
                {(shelves) => (
                    <RowGroup>
                        {shelves.map(({ id: shelfId, name }, index) => (
                            <ListRow
                                key={shelfId}
                                title={name}
                                titleVariant="title"
                                trailing={
                                    <View style={styles.buttons}>
                                        <IconButton
                                            icon="arrow-up"
                                            label={`Move ${name} up`}
                                            color="accent"
                                            isDisabled={index === 0}
                                            onPress={() => moveShelf.run({ shelfId, offset: -1 })}
                                        />
                                        <IconButton
                                            icon="arrow-down"
                                            label={`Move ${name} down`}
                                            color="accent"
                                            isDisabled={index === shelves.length - 1}
                                            onPress={() => moveShelf.run({ shelfId, offset: 1 })}
                                        />
                                    </View>
                                }
                            />
                        ))}
                    </RowGroup>
                )}
            </QueryView>
        </Sheet>
    );
}
