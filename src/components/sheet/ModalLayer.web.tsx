import { FocusScope } from "@react-native-aria/focus";
import { type KeyboardEvent, type ReactNode, useEffect } from "react";

import type { ModalLayerProps } from "./ModalLayer";

/** Keeps keyboard focus inside `children`, and calls `onDismiss` on Escape and the browser's back button. */
export function ModalLayer({ onDismiss, children }: ModalLayerProps): ReactNode {
    useEffect(() => {
        window.addEventListener("popstate", onDismiss);
        return () => window.removeEventListener("popstate", onDismiss);
    }, [onDismiss]);

    function handleKeyDown(event: KeyboardEvent): void {
        if (event.key === "Escape") {
            onDismiss();
        }
    }

    return (
        // TextInput stops key events from bubbling, so Escape is handled in the capture phase.
        <div onKeyDownCapture={handleKeyDown} style={{ position: "absolute", inset: 0, display: "flex" }}>
            <FocusScope contain restoreFocus autoFocus>
                {children}
            </FocusScope>
        </div>
    );
}
