import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Requests the camera permission, and reads it again whenever the app returns from Settings. */
export function useCameraAccess(): "pending" | "granted" | "denied" {
    const [permission, , refreshPermission] = useCameraPermissions({ request: true });
    const isAnswered = permission !== null;

    useEffect(() => {
        const subscription = AppState.addEventListener("change", (state) => {
            if (state === "active" && isAnswered) {
                refreshPermission().catch((error: unknown) => console.warn("Camera permission query failed", error));
            }
        });
        return () => subscription.remove();
    }, [isAnswered, refreshPermission]);

    if (!isAnswered) {
        return "pending";
    }
    return permission.granted ? "granted" : "denied";
}
