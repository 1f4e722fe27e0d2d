import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { ServicesContext } from "@/context/services-context";
import type { Services } from "@/services/services";

const routeContext = require.context("../../app");

/** Evaluates the code of the tabs and Book Detail, so that the first tap on each does not wait for it. */
function preloadFrequentRoutes(): void {
    const frequentKeys = routeContext.keys().filter((key) => key.includes("(tabs)") || key.includes("[bookId]/index"));
    frequentKeys.forEach((key) => routeContext(key));
}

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
    // Deferred, so that it overlaps with opening the database.
    setTimeout(preloadFrequentRoutes);
}
