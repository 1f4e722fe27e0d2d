import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/context/services-context";

/** Returns the image URI of the cover at `coverLocalPath`; null while it loads or when the file is missing. */
export function useCoverUri(coverLocalPath: string): string | null {
    const { coverStore } = useServices();
    const { data } = useQuery({
        queryKey: ["coverUri", coverLocalPath],
        queryFn: () => coverStore.getCoverUri(coverLocalPath),
        // A path's content never changes, and on web each call allocates an object URL.
        gcTime: Infinity,
    });
    return data ?? null;
}
