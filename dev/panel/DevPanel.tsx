import type { ReactNode } from "react";

import { BillingControls } from "./BillingControls";
import { BookSourceControls } from "./BookSourceControls";
import { LibraryControls } from "./LibraryControls";
import { ServerControls } from "./ServerControls";

/** The developer tools at the end of More. */
export function DevPanel(): ReactNode {
    return (
        <>
            <LibraryControls />
            <BookSourceControls />
            <BillingControls />
            <ServerControls />
        </>
    );
}
