import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { CurrentToastContext, type ToastContent, ToastContext } from "@/context/toast-context";

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

/** Provides `useShowToast`, and holds the toast that CurrentToast draws until it expires. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
    const [toast, setToast] = useState<ToastContent | null>(null);

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timeoutId = setTimeout(() => setToast(null), toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [toast]);

    return (
        <ToastContext value={setToast}>
            <CurrentToastContext value={toast}>{children}</CurrentToastContext>
        </ToastContext>
    );
}
