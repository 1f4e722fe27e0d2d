import { addNetworkStateListener } from "expo-network";

import { subscribeToResumeEvents } from "./resume-events";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

test("keeps one network listener after every subscriber has unsubscribed", () => {
    const networkListeners = new Set();
    jest.mocked(addNetworkStateListener).mockImplementation((listener) => {
        networkListeners.add(listener);
        return { remove: () => networkListeners.delete(listener) };
    });

    subscribeToResumeEvents(jest.fn())();
    subscribeToResumeEvents(jest.fn())();

    expect(networkListeners.size).toBe(1);
});
