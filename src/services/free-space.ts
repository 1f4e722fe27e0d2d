import { Paths } from "expo-file-system";

/** Returns the number of bytes that the app can still store. */
export function getFreeByteCount(): Promise<number> {
    return Promise.resolve(Paths.availableDiskSpace);
}
