import { createContext } from "react";

import { useRequiredContext } from "./use-required-context";

export interface ToastContent {
    message: string;
    /** Adds an Undo button. */
    onUndo?: () => void;
}

type ShowToast = (content: ToastContent) => void;

export const ToastContext = createContext<((content: ToastContent | null) => void) | null>(null);
export const CurrentToastContext = createContext<ToastContent | null>(null);

/** Returns the function that shows a toast, replacing the current one. */
export function useShowToast(): ShowToast {
    return useRequiredContext(ToastContext, "ToastHost");
}

/** Returns the function that hides the current toast, if there is one. */
export function useHideToast(): () => void {
    const setToast = useRequiredContext(ToastContext, "ToastHost");
    return () => setToast(null);
}
