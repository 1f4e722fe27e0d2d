export interface Clock {
    /** Returns the current time in epoch milliseconds. */
    getTime: () => number;
}

export const systemClock: Clock = { getTime: () => Date.now() };
