import { createContext, type ReactElement } from "react";

import { useRequiredContext } from "./use-required-context";

type OpenSheet = (sheet: ReactElement) => void;

export const OpenSheetContext = createContext<OpenSheet | null>(null);
export const CloseSheetContext = createContext<(() => void) | null>(null);

/** Returns the function that mounts `sheet` above the screens. Its props stay as they were when it opened. */
export function useOpenSheet(): OpenSheet {
    return useRequiredContext(OpenSheetContext, "SheetHost");
}

/** Returns the function that closes the sheet that contains the caller. */
export function useCloseSheet(): () => void {
    return useRequiredContext(CloseSheetContext, "SheetHost");
}
