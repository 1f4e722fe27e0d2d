import { File, Paths } from "expo-file-system";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";

/** A temporary image; `width` and `height` are in pixels. */
export type Photo = { uri: string; width: number; height: number };

export type PhotoSource = "camera" | "library";

export type PhotoPickResult = { status: "picked"; photo: Photo } | { status: "cancelled" } | { status: "denied" };

/**
 * Opens the system camera or photo picker, and returns a temporary copy for the caller to pass to `deletePhoto`.
 * Only the camera can be denied: the system photo picker needs no permission.
 */
export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
        return { status: "denied" };
    }
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const result = await launchPicker({ mediaTypes: ["images"] }).catch((error: { code?: string }) => {
        // Up to Android 9, the camera also asks for storage access, and rejects when that is refused.
        if (error.code === "ERR_USER_REJECTED_PERMISSIONS") {
            return null;
        }
        throw error;
    });
    if (!result) {
        return { status: "denied" };
    }
    const asset = result.assets?.[0];
    if (!asset) {
        return { status: "cancelled" };
    }
    return { status: "picked", photo: { uri: asset.uri, width: asset.width, height: asset.height } };
}

/** Deletes the temporary copy at `uri`. A missing file, or one outside the app's cache directory, is ignored. */
export function deletePhoto(uri: string): void {
    if (Platform.OS === "web") {
        URL.revokeObjectURL(uri);
        return;
    }
    if (!uri.startsWith(Paths.cache.uri)) {
        return;
    }
    const file = new File(uri);
    if (file.exists) {
        file.delete();
    }
}
