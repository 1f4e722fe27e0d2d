const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro config shared by the production and dev project roots. */
function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.resolver.sourceExts.push("sql");
    // expo-sqlite runs as WebAssembly in the web version.
    config.resolver.assetExts.push("wasm");
    // Babel inlines this value, and Metro's cache key would otherwise ignore it and reuse another build's address.
    config.cacheVersion = `${config.cacheVersion}${process.env.EXPO_PUBLIC_API_URL ?? ""}`;
    return config;
}

module.exports = { createMetroConfig };
