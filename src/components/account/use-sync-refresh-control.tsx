import type { ReactElement } from "react";
import type { RefreshControlProps } from "react-native";

// SLOT
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
    return undefined;
}
