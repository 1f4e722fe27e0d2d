import { act, screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { ServicesContext } from "@/context/services-context";

/** Runs pending promises and the fake timers that are due within `durationMs`. */
export async function advanceTimers(durationMs = 10) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on `device` at `initialUrl`, with the real router. expo-router switches Jest to fake timers. */
export async function renderApp(device, initialUrl = "/") {
    const view = renderRouter("./src/app", {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={device.services}>{children}</ServicesContext>,
    });
    await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
    await advanceTimers();
    return view;
}

/** Closes the app and launches it again on the same stored data. */
export async function restartApp(device, initialUrl = "/") {
    await advanceTimers();
    screen.unmount();
    return renderApp(device, initialUrl);
}
