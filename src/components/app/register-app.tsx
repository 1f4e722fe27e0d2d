import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { ServicesContext } from "@/context/services-context";
import type { Services } from "@/services/services";

const routeContext = require.context("../../app");

function AppRoot({ services }: { services: Services }): ReactNode {
    return (
        <ServicesContext value={services}>
            <ExpoRoot context={routeContext} />
        </ServicesContext>
    );
}

/** Starts the app with the `services` of an entry point. */
export function registerApp(services: Services): void {
    registerRootComponent(() => <AppRoot services={services} />);
}
