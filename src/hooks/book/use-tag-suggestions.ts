import { useLibraryQuery } from "@/hooks/library/use-library-query";
import { STARTER_TAGS, type SuggestedTagKind } from "@/models/starter-tags";
import { listLibraryTags } from "@/storage/tag-storage";
import { deduplicateLabels } from "@/utils/text";

/** Returns the library's tags of `kind`, most used first, followed by the starter list. */
export function useTagSuggestions(kind: SuggestedTagKind): string[] {
    const { data: libraryTags = [] } = useLibraryQuery({
        queryKey: ["libraryTags", kind],
        scopes: ["book"],
        loadData: (connection) => listLibraryTags(connection, kind),
    });
    return deduplicateLabels([...libraryTags, ...STARTER_TAGS[kind]]);
}
