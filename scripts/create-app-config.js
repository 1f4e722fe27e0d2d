const { version } = require("../package.json");
const { parchment } = require("../src/styles/palettes.json");

// Distinct identifiers let the three variants install side by side.
const VARIANTS = {
    development: { name: "Deckle (Dev)", identifier: "app.deckle.reader.dev", scheme: "deckle-dev" },
    preview: { name: "Deckle (Preview)", identifier: "app.deckle.reader.preview", scheme: "deckle-preview" },
    production: { name: "Deckle", identifier: "app.deckle.reader", scheme: "deckle" },
};

const cameraPermission = "Deckle uses the camera to scan barcodes and to photograph covers and quotes.";
const photosPermission = "Deckle opens the photo you choose as a book cover or a quote.";
const savePhotosPermission = "Deckle saves the cards you make to Photos.";

/**
 * Returns the Expo config for `variant`, a key of VARIANTS.
 * `repositoryRoot` is the path from the Expo project root to the repository root.
 */
function createAppConfig({ repositoryRoot, variant }) {
    if (!(variant in VARIANTS)) {
        throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(", ")}; received "${variant}"`);
    }
    const { name, identifier, scheme } = VARIANTS[variant];
    const assetDirectory = `${repositoryRoot}/assets`;

    return {
        name,
        slug: "deckle",
        version,
        scheme,
        platforms: ["ios", "android", "web"],
        orientation: "portrait",
        userInterfaceStyle: "automatic",
        icon: `${assetDirectory}/icon.png`,
        ios: { bundleIdentifier: identifier, supportsTablet: true, config: { usesNonExemptEncryption: false } },
        android: {
            package: identifier,
            allowBackup: false,
            // Added by Expo's template and by expo-media-library. Deckle draws no overlay and only adds photos.
            blockedPermissions: [
                "android.permission.SYSTEM_ALERT_WINDOW",
                "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
            ],
            predictiveBackGestureEnabled: false,
            adaptiveIcon: {
                backgroundColor: parchment.light.accent,
                foregroundImage: `${assetDirectory}/adaptive-icon.png`,
                monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
            },
        },
        web: { output: "single", favicon: `${assetDirectory}/favicon.png` },
        plugins: [
            ["expo-router", { sitemap: false }],
            [
                "expo-splash-screen",
                {
                    image: `${assetDirectory}/adaptive-icon.png`,
                    imageWidth: 240,
                    backgroundColor: parchment.light.accent,
                    dark: { backgroundColor: parchment.dark.background },
                },
            ],
            ["expo-camera", { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
            ["expo-image-picker", { cameraPermission, photosPermission, microphonePermission: false }],
            ["expo-media-library", { photosPermission, savePhotosPermission, granularPermissions: [] }],
            ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
            ["expo-notifications", { icon: `${assetDirectory}/notification-icon.png`, color: parchment.light.accent }],
            "expo-sqlite",
            "expo-localization",
            "@react-native-community/datetimepicker",
            [
                `${repositoryRoot}/scripts/with-android-accent`,
                { light: parchment.light.accent, dark: parchment.dark.accent },
            ],
        ],
        experiments: { typedRoutes: true, reactCompiler: true },
    };
}

module.exports = { createAppConfig };
