import { type ReactNode, useState } from "react";

import { REQUEST_TIMEOUT_MS } from "@/api/api-client";
import { ToggleRow } from "@/components/controls/ToggleRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useAccountStore } from "@/context/sync-context";

import { type DevServerOptions, getDevServerOptions, setDevServerOptions } from "../stand-ins/dev-server-transport";
import { TEST_LOGIN } from "../stand-ins/memory-server/auth";

const DELAYS = [
    { title: "Server is slow", delayMs: 2000 },
    { title: "Server times out", delayMs: 2 * REQUEST_TIMEOUT_MS },
];

/** Selects the dev API or the in-memory server, and sets the latter's switches. */
export function ServerControls(): ReactNode {
    const accountStore = useAccountStore();
    const [options, setOptions] = useState(getDevServerOptions);

    function updateOptions(changes: Partial<DevServerOptions>): void {
        setDevServerOptions({ ...options, ...changes });
        setOptions(getDevServerOptions());
        void accountStore.loadAccount();
    }

    return (
        <Section title="Developer: server">
            <RowGroup>
                <ToggleRow
                    icon="server-outline"
                    title="Use the in-memory server"
                    subtitle={
                        options.isMemoryServerSelected
                            ? `Sign in as ${TEST_LOGIN.email} with the code ${TEST_LOGIN.code}.`
                            : "Off: the dev API prints sign-in codes in the terminal."
                    }
                    value={options.isMemoryServerSelected}
                    onChange={(isMemoryServerSelected) => updateOptions({ isMemoryServerSelected })}
                />
            </RowGroup>
            {options.isMemoryServerSelected && (
                <RowGroup>
                    {DELAYS.map(({ title, delayMs }) => (
                        <ToggleRow
                            key={title}
                            title={title}
                            value={options.delayMs === delayMs}
                            onChange={(isOn) => updateOptions({ delayMs: isOn ? delayMs : 0 })}
                        />
                    ))}
                    <ToggleRow
                        title="Server is offline"
                        value={options.isOffline}
                        onChange={(isOffline) => updateOptions({ isOffline })}
                    />
                    <ToggleRow
                        title="Server answers 401"
                        value={options.isUnauthorized}
                        onChange={(isUnauthorized) => updateOptions({ isUnauthorized })}
                    />
                </RowGroup>
            )}
        </Section>
    );
}
