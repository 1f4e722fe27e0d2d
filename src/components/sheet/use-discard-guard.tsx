import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useOpenSheet } from "@/context/sheet-context";

import { DiscardSheet } from "./DiscardSheet";

/** Asks before the screen closes while `hasUnsavedInput` is true. Call `disableGuard` after saving, before leaving. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): { disableGuard: () => void } {
    const navigation = useNavigation();
    const openSheet = useOpenSheet();
    const isDisabled = useRef(false);

    usePreventRemove(hasUnsavedInput, ({ data }) => {
        // `dispatch` defaults `source` to this screen, which a parent navigator does not recognize.
        const leaveScreen = (): void => navigation.dispatch({ source: undefined, ...data.action });
        const discardInput = (): void => {
            onDiscard?.();
            leaveScreen();
        };
        if (isDisabled.current) {
            leaveScreen();
        } else {
            openSheet(<DiscardSheet onDiscard={discardInput} />);
        }
    });

    function disableGuard(): void {
        isDisabled.current = true;
    }

    return { disableGuard };
}
