import { createContext } from "react";

import type { Services } from "@/services/services";

import { useRequiredContext } from "./use-required-context";

export const ServicesContext = createContext<Services | null>(null);

/** Returns the services that the entry point passed in. */
export function useServices(): Services {
    return useRequiredContext(ServicesContext, "ServicesContext");
}
