import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { useCountdown } from "@/hooks/account/use-countdown";

interface ResendCodeButtonProps {
    waitSeconds: number;
    isBusy: boolean;
    onPress: () => void;
}

/** A button that is disabled for `waitSeconds` after it mounts, and counts them down. */
export function ResendCodeButton({ waitSeconds, isBusy, onPress }: ResendCodeButtonProps): ReactNode {
    const remainingSeconds = useCountdown(waitSeconds);
    return (
        <Button
            label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : "Send a new code"}
            variant="secondary"
            isDisabled={remainingSeconds > 0}
            isBusy={isBusy}
            onPress={onPress}
        />
    );
}
