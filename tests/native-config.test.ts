import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

let androidManifest;
let androidStyles;
let infoPlist;

// Prebuild edits package.json, so it runs on a copy of the project.
beforeAll(() => {
    const projectDirectory = mkdtempSync(path.join(tmpdir(), "deckle-prebuild-"));
    for (const name of ["package.json", "app.config.js"]) {
        cpSync(name, path.join(projectDirectory, name));
    }
    for (const name of ["node_modules", "scripts", "assets"]) {
        symlinkSync(path.resolve(name), path.join(projectDirectory, name), "junction");
    }
    const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", APP_VARIANT: "production" };
    execFileSync("node", [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
        cwd: projectDirectory,
        env,
        stdio: "pipe",
    });

    androidManifest = readFileSync(path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"), "utf8");
    androidStyles = readFileSync(path.join(projectDirectory, "android/app/src/main/res/values/styles.xml"), "utf8");
    infoPlist = readFileSync(path.join(projectDirectory, "ios/Deckle/Info.plist"), "utf8");
    rmSync(projectDirectory, { recursive: true });
});

function listAndroidPermissions({ isRemoved }) {
    return [...androidManifest.matchAll(/<uses-permission android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g)]
        .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
        .map(([, name]) => name);
}

test("declares only the camera, network, vibration and legacy storage permissions on Android", () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
        "CAMERA",
        "INTERNET",
        "READ_EXTERNAL_STORAGE",
        "VIBRATE",
        "WRITE_EXTERNAL_STORAGE",
    ]);
});

test("removes the microphone, overlay and photo-reading permissions that libraries add", () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual([
        "READ_MEDIA_VISUAL_USER_SELECTED",
        "RECORD_AUDIO",
        "SYSTEM_ALERT_WINDOW",
    ]);
});

test("turns off Android's cloud backup", () => {
    expect(androidManifest).toContain('android:allowBackup="false"');
});

test("gives Android's dialogs the app's accent color", () => {
    expect(androidStyles).toContain('<item name="colorAccent">@color/colorAccent</item>');
});

test("has iOS usage texts only for the camera, Photos and the dev launcher", () => {
    const entries = [...infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g)];

    expect(Object.fromEntries(entries.map(([, key, text]) => [key, text]))).toEqual({
        NSCameraUsageDescription: "Deckle uses the camera to scan barcodes and to photograph covers and quotes.",
        NSPhotoLibraryAddUsageDescription: "Deckle saves the cards you make to Photos.",
        NSPhotoLibraryUsageDescription: "Deckle opens the photo you choose as a book cover or a quote.",
        // expo-dev-client's build phase strips this key from release builds.
        NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
});
