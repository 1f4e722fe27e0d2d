const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "e2e/**"];

// A directory of src/ may import from its own row and from the rows below it.
const LAYERS = [
    ["app"],
    ["components"],
    ["hooks", "context"],
    ["importers", "sync"],
    ["storage", "api", "services", "styles"],
    ["models"],
    ["utils"],
];

const HERMES_MESSAGE = "Hermes lacks this API, although Node and Chromium have it.";
const MISSING_ON_HERMES = [
    { property: "toSorted" },
    { object: "crypto", property: "randomUUID" },
    { object: "Object", property: "groupBy" },
    { object: "Map", property: "groupBy" },
    { object: "Array", property: "fromAsync" },
    { object: "Promise", property: "withResolvers" },
    { object: "AbortSignal", property: "timeout" },
    { object: "AbortSignal", property: "any" },
    { property: "throwIfAborted" },
    { object: "Intl", allowProperties: ["Collator", "NumberFormat", "DateTimeFormat"] },
];

function createLayerConfig(directory, layerIndex) {
    const higherDirectories = LAYERS.slice(0, layerIndex).flat();
    const patterns = [{ regex: "^@dev/|^@tests/|/dev/", message: "src/ must work with dev/ and tests/ deleted." }];
    if (higherDirectories.length > 0) {
        patterns.push({
            regex: `^@/(${higherDirectories.join("|")})/`,
            message: "Import only from the same or a lower layer.",
        });
    }
    if (directory === "models" || directory === "utils") {
        patterns.push({ regex: "^@?(react|expo)", message: "Rules and helpers must not depend on React or Expo." });
    }
    return {
        files: [`src/${directory}/**`],
        ignores: TEST_FILES,
        rules: { "no-restricted-imports": ["error", { patterns }] },
    };
}

module.exports = defineConfig([
    {
        ignores: [
            "test-results",
            "dist",
            "server",
            "android",
            "ios",
            "**/.expo",
            "**/expo-env.d.ts",
            "src/storage/migrations",
            "src/api/generated-schema.ts",
        ],
    },
    expoConfig,
    {
        rules: {
            curly: "error",
            "no-empty": "error",
            "no-nested-ternary": "error",
            // TypeScript and the bundler check these, and the rules parse every imported package.
            "import/namespace": "off",
            "import/default": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
        },
    },
    { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
    { files: TEST_FILES, rules: { "@typescript-eslint/no-require-imports": "off" } },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: TEST_FILES,
        languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
        rules: {
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
            "@typescript-eslint/no-explicit-any": "error",
            "@typescript-eslint/no-floating-promises": "error",
            "@typescript-eslint/no-misused-promises": "error",
            "@typescript-eslint/no-non-null-assertion": "error",
        },
    },
    ...LAYERS.flatMap((directories, layerIndex) =>
        directories.map((directory) => createLayerConfig(directory, layerIndex)),
    ),
    {
        files: ["src/**"],
        ignores: [...TEST_FILES, "**/*.web.{ts,tsx}"],
        rules: {
            "no-restricted-properties": [
                "error",
                ...MISSING_ON_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
            ],
        },
    },
    {
        files: ["src/**"],
        ignores: [...TEST_FILES, "src/styles/**"],
        rules: {
            "no-restricted-syntax": [
                "error",
                {
                    selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
                    message: "Color literals belong in src/styles/.",
                },
            ],
        },
    },
]);
