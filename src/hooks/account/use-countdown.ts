import { useEffect, useState } from "react";

import { useServices } from "@/context/services-context";

/** Returns the whole seconds that remain of `durationSeconds` since mounting. Time in the background counts. */
export function useCountdown(durationSeconds: number): number {
    const { clock } = useServices();
    const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

    useEffect(() => {
        const endTime = clock.getTime() + durationSeconds * 1000;
        const intervalId = setInterval(() => {
            const seconds = Math.max(0, Math.ceil((endTime - clock.getTime()) / 1000));
            setRemainingSeconds(seconds);
            if (seconds === 0) {
                clearInterval(intervalId);
            }
        }, 1000);
        return () => clearInterval(intervalId);
    }, [clock, durationSeconds]);

    return remainingSeconds;
}
