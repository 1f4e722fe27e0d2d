import { readdirSync } from "node:fs";
import path from "node:path";

import { REPOSITORY_ROOT } from "./base-config";

/** Returns the path of every route file outside onboarding, with `parameters` filled in. */
export function listRoutePaths(parameters) {
    return readdirSync(path.join(REPOSITORY_ROOT, "src/app"), { recursive: true })
        .filter((file) => file.endsWith(".tsx") && !/_layout|\+|onboarding/.test(file))
        .map((file) => `/${file.replace(/\(\w+\)\/|\/?(index)?\.tsx$/g, "")}`)
        .map((routePath) => routePath.replace(/\[(\w+)\]/g, (_match, name) => parameters[name]));
}
