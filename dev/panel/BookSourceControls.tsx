import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Section } from "@/components/ui/Section";
import { CATALOG_QUERY_KEY } from "@/hooks/add-book/use-catalog";

import { type BookSourceMode, getBookSourceMode, setBookSourceMode } from "../stand-ins/dev-book-source";

const MODE_OPTIONS = [
    { value: "bundled", label: "Bundled" },
    { value: "fake", label: "Fake" },
    { value: "slow", label: "Slow" },
    { value: "offline", label: "Offline" },
] as const;

/** Chooses how the Device-mode catalog responds. */
export function BookSourceControls(): ReactNode {
    const queryClient = useQueryClient();
    const [mode, setMode] = useState(getBookSourceMode);

    function changeMode(nextMode: BookSourceMode): void {
        setMode(nextMode);
        setBookSourceMode(nextMode);
        void queryClient.resetQueries({ queryKey: [CATALOG_QUERY_KEY] });
    }

    return (
        <Section title="Developer: book source">
            <SegmentedControl label="Book source" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
        </Section>
    );
}
