import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { toggleItem } from "@/utils/toggle-item";

export interface BookSelection {
    /** Null while a tap opens a book; a set, which may be empty, while a tap selects one. */
    selectedIds: ReadonlySet<string> | null;
    /** Starts selecting if needed, and adds `bookIds` to the selection. */
    selectBooks: (bookIds: readonly string[]) => void;
    toggleBook: (bookId: string) => void;
    stopSelecting: () => void;
}

/** Holds the books selected on one screen. Android back ends the selection before it leaves the screen. */
export function useBookSelection(): BookSelection {
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
    const navigation = useNavigation();
    const handlesBack = selectedIds !== null && Platform.OS === "android";

    useEffect(() => {
        if (!handlesBack) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            if (!navigation.isFocused()) {
                return false;
            }
            setSelectedIds(null);
            return true;
        });
        return () => subscription.remove();
    }, [handlesBack, navigation]);

    return {
        selectedIds,
        selectBooks: (bookIds) => setSelectedIds((ids) => new Set([...(ids ?? []), ...bookIds])),
        toggleBook: (bookId) => setSelectedIds((ids) => new Set(toggleItem([...(ids ?? [])], bookId))),
        stopSelecting: () => setSelectedIds(null),
    };
}
