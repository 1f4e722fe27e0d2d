import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useLocalValue } from "@/hooks/library/use-local-value";
import { useOptimisticValue } from "@/hooks/library/use-optimistic-value";
import { getDefaultView, getViewKey, type ShelfSource, type ShelfView } from "@/models/shelf-query";
import { saveShelfView, SHELF_VIEWS } from "@/storage/shelf-view-storage";

interface ShelfViewState {
    view: ShelfView;
    /** True until the remembered view has been read; `view` is the default meanwhile. */
    isLoading: boolean;
    changeView: (changes: Partial<ShelfView>) => void;
}

/** Returns the remembered layout and sort of `source`. A change shows at once, without waiting for the write. */
export function useShelfView(source: ShelfSource): ShelfViewState {
    const viewKey = getViewKey(source);
    const { data: storedViews, isPending } = useLocalValue(SHELF_VIEWS);
    const storeView = useLibraryMutation((transaction, nextView: ShelfView) =>
        saveShelfView(transaction, viewKey, nextView),
    );
    const [rememberedView, setView] = useOptimisticValue(storedViews?.[viewKey], storeView.run);
    const view = rememberedView ?? getDefaultView(source);

    return { view, isLoading: isPending, changeView: (changes) => setView({ ...view, ...changes }) };
}
