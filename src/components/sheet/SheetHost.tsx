import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { CurrentToast } from "@/components/ui/CurrentToast";
import { CloseSheetContext, OpenSheetContext } from "@/context/sheet-context";

interface OpenSheet {
    id: number;
    element: ReactElement;
    close: () => void;
}

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Provides `useOpenSheet`, and stacks sheets and the toast above `children`. A covered layer is not accessible. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
    const [sheets, setSheets] = useState<OpenSheet[]>([]);
    const [isBlockingTouches, setIsBlockingTouches] = useState(false);
    const lastId = useRef(0);

    useEffect(() => {
        if (!isBlockingTouches) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setIsBlockingTouches(false), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timeoutId);
    }, [isBlockingTouches]);

    const openSheet = useCallback((element: ReactElement) => {
        lastId.current += 1;
        const id = lastId.current;
        const close = (): void => {
            setSheets((openSheets) => openSheets.filter((sheet) => sheet.id !== id));
            // The second tap of a double tap would press the control that was under the sheet.
            setIsBlockingTouches(true);
        };
        if (Platform.OS !== "web") {
            Keyboard.dismiss();
        }
        // A second request for the kind of sheet that is already on top is a double tap.
        setSheets((openSheets) =>
            openSheets.at(-1)?.element.type === element.type ? openSheets : [...openSheets, { id, element, close }],
        );
    }, []);

    return (
        <OpenSheetContext value={openSheet}>
            <View aria-hidden={sheets.length > 0} collapsable={false} style={StyleSheet.absoluteFill}>
                {children}
            </View>
            {sheets.map((sheet, index) => (
                <View
                    key={sheet.id}
                    aria-hidden={index < sheets.length - 1}
                    collapsable={false}
                    style={StyleSheet.absoluteFill}
                >
                    <CloseSheetContext value={sheet.close}>{sheet.element}</CloseSheetContext>
                </View>
            ))}
            {isBlockingTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />}
            <CurrentToast isAtTop={sheets.length > 0} />
        </OpenSheetContext>
    );
}
