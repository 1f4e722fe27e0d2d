import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { STACK_OPTIONS } from "@/components/app/stack-options";
import { AddBookProvider } from "@/context/add-book-context";

// Search, the scanner and the form share one entry of the root stack, so replacing it closes all of them.
export default function AddBookLayout(): ReactNode {
    return (
        <AddBookProvider>
            <Stack screenOptions={STACK_OPTIONS} />
        </AddBookProvider>
    );
}
