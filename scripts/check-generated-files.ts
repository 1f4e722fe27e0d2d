// Regenerates the API types and the migrations, and exits 1 when that changed a file.
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

const GENERATED_PATHS = [
    "server/openapi.json",
    "src/api/generated-schema.ts",
    "src/storage/migrations/meta/_journal.json",
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, "utf8"));
execSync("npm run --silent generate:api && npm run --silent generate:migration");
const outdatedPaths = GENERATED_PATHS.filter((path, index) => readFileSync(path, "utf8") !== previousContents[index]);

if (outdatedPaths.length > 0) {
    console.error(`These generated files were outdated; review and commit them: ${outdatedPaths.join(", ")}`);
    process.exit(1);
}
