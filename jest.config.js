const { availableParallelism } = require("node:os");

const moduleNameMapper = {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@tests/(.*)$": "<rootDir>/tests/$1",
};
const roots = ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/tests"];

// These packages are published as untranspiled source or ES modules.
const TRANSFORMED_PACKAGES = [
    "(jest-)?react-native",
    "@react-native",
    "@?expo",
    "@react-navigation",
    "@gluestack-",
    "@legendapp",
    "@shopify/flash-list",
];

function createPhoneProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots,
        moduleNameMapper,
        testMatch: ["**/*.test.tsx"],
        setupFilesAfterEnv: ["<rootDir>/tests/support/phone-setup.ts"],
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    };
}

// A .test.ts file runs once in Node. A .test.tsx file runs under both phone presets.
module.exports = {
    // With an empty transform cache, the first screen test of each preset also compiles the app.
    testTimeout: 300_000,
    maxWorkers: Math.min(availableParallelism(), 4),
    // Each screen test file adds about 75 MB to a worker's heap. Freeing over 1 GB can exceed the 500 ms that Jest
    // allows a worker to exit.
    workerIdleMemoryLimit: "600MB",
    projects: [
        {
            displayName: "node",
            roots,
            moduleNameMapper,
            testMatch: ["**/*.test.ts"],
        },
        createPhoneProject("ios"),
        createPhoneProject("android"),
    ],
};
