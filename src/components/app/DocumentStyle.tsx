import type { ReactNode } from "react";

/** Renders nothing: only the web version has a document to style. */
export function DocumentStyle(): ReactNode {
    return null;
}
