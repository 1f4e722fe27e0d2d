import { type ReactNode, useDeferredValue } from "react";

/** Mounts and updates `children` after the rest of the screen is drawn. For content that starts low on a phone. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
    return useDeferredValue(children, null);
}
