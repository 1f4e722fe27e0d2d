import { useState } from "react";

import { useLocalValue, useSetLocalValue } from "@/hooks/library/use-local-value";
import { getDefaultView, getViewKey, type ShelfSource, type ShelfView, shelfViewSchema } from "@/models/shelf-query";

interface ShelfViewState {
    view: ShelfView;
    /** True until the remembered view has been read; `view` is the default meanwhile. */
    isLoading: boolean;
    changeView: (changes: Partial<ShelfView>) => void;
}

/** Returns the remembered layout and sort of `source`. A change shows at once, without waiting for the write. */
export function useShelfView(source: ShelfSource): ShelfViewState {
    const localValue = { key: `shelfView:${getViewKey(source)}`, schema: shelfViewSchema };
    const { data: storedView, isPending } = useLocalValue(localValue);
    const storeView = useSetLocalValue(localValue);
    const [chosenView, setChosenView] = useState<ShelfView>();
    const view = chosenView ?? storedView ?? getDefaultView(source);

    function changeView(changes: Partial<ShelfView>): void {
        const nextView = { ...view, ...changes };
        setChosenView(nextView);
        storeView.run(nextView);
    }

    return { view, isLoading: isPending, changeView };
}
