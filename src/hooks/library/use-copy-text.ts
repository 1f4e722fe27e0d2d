import { setStringAsync } from "expo-clipboard";

import { useShowToast } from "@/context/toast-context";

import { useAction } from "./use-action";

const FAILURE_MESSAGE = "Couldn't copy that.";

/** Returns a function that puts `text` on the clipboard and says so. */
export function useCopyText(): (text: string) => void {
    const showToast = useShowToast();
    const copy = useAction((text: string) => setStringAsync(text), FAILURE_MESSAGE);
    return (text) => copy.run(text, (isCopied) => showToast({ message: isCopied ? "Copied" : FAILURE_MESSAGE }));
}
