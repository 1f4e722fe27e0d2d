// Exits 1 unless dist/ has a bundle for each platform, and none of them holds a module from dev/ or tests/.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

for (const platform of ["ios", "android", "web"]) {
    const bundleDirectory = path.join("dist/_expo/static/js", platform);
    const modulePaths = readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith(".map"))
        .flatMap(
            (fileName) =>
                (JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")) as { sources: string[] })
                    .sources,
        );
    const devModulePaths = modulePaths.filter((modulePath) => /^\/(dev|tests)\//.test(modulePath));

    if (!modulePaths.includes("/index.tsx")) {
        throw new Error(`The ${platform} source maps do not list the production entry, /index.tsx`);
    }
    if (devModulePaths.length > 0) {
        throw new Error(`The ${platform} bundle contains development modules: ${devModulePaths.join(", ")}`);
    }
}
