import { useEffect, useState } from "react";

import type { Library } from "@/context/library-context";
import { useServices } from "@/context/services-context";
import { acquireDatabaseLock } from "@/services/database-lock";
import type { Services } from "@/services/services";
import { openDatabase } from "@/storage/open-database";
import { openSettingsStore } from "@/storage/settings/settings-storage";

type StartupState =
    | { status: "loading" }
    | { status: "blocked" }
    | { status: "failed"; error: unknown }
    | { status: "ready"; library: Library };

async function openLibrary(services: Services, onBlocked: () => void): Promise<Library> {
    await acquireDatabaseLock(onBlocked);
    const settingsStore = await openSettingsStore(services.keyValueStore);
    const driver = await services.openSqlDriver();
    const database = await openDatabase({ driver, clock: services.clock, createId: services.createId });
    return { database, settingsStore };
}

/** Opens the settings and the database. The state is "blocked" while another browser tab has them open. */
export function useLibraryStartup(): { state: StartupState; retryStartup: () => void } {
    const services = useServices();
    const [state, setState] = useState<StartupState>({ status: "loading" });
    const [attemptCount, setAttemptCount] = useState(1);

    useEffect(() => {
        openLibrary(services, () => setState({ status: "blocked" })).then(
            (library) => setState({ status: "ready", library }),
            (error: unknown) => setState({ status: "failed", error }),
        );
    }, [services, attemptCount]);

    function retryStartup(): void {
        setState({ status: "loading" });
        setAttemptCount(attemptCount + 1);
    }

    return { state, retryStartup };
}
