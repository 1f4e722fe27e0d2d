import { TEST_LOGIN } from "@dev/stand-ins/memory-server/auth";

import { enterText, pressButton } from "./interactions";
import { advanceTimers } from "./render-app";

/** Runs the sync that a write or a sign-in has scheduled. */
export function waitForSync() {
    return advanceTimers(1000);
}

/** Completes the first step of the sign-in screen. */
export async function submitEmail(email = TEST_LOGIN.email) {
    await enterText("Email", email);
    await pressButton("Email me a code");
}

/** Completes both steps of the sign-in screen, and waits for the first sync. */
export async function signInOnScreen(email = TEST_LOGIN.email) {
    await submitEmail(email);
    await enterText("Code", TEST_LOGIN.code);
    await waitForSync();
}
