import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";
import { useCountdown } from "@/hooks/account/use-countdown";
import { CONTROL_HEIGHT } from "@/styles/layout";

interface ResendCodeButtonProps {
    waitSeconds: number;
    isBusy: boolean;
    onPress: () => void;
}

/** Counts down `waitSeconds` from mounting, then shows the button. */
export function ResendCodeButton({ waitSeconds, isBusy, onPress }: ResendCodeButtonProps): ReactNode {
    const remainingSeconds = useCountdown(waitSeconds);
    if (remainingSeconds > 0) {
        return (
            <View style={{ minHeight: CONTROL_HEIGHT, justifyContent: "center" }}>
                <AppText color="textMuted" isCentered>{`You can ask for a new code in ${remainingSeconds}s`}</AppText>
            </View>
        );
    }
    return <Button label="Send a new code" variant="secondary" isBusy={isBusy} onPress={onPress} />;
}
