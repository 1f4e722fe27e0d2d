import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { TextField } from "@/components/form/TextField";
import { EmptyState } from "@/components/ui/EmptyState";
import { FormBody } from "@/components/ui/FormBody";
import { useShowToast } from "@/context/toast-context";
import { type SentCode, useSendCode, useVerifyCode, type VerifiedCode } from "@/hooks/account/use-sign-in";
import { CODE_DIGIT_COUNT, extractCodeDigits } from "@/models/sign-in";
import { SPACING } from "@/styles/layout";
import { formatCount } from "@/utils/number-format";

import { ResendCodeButton } from "./ResendCodeButton";

interface CodeStepProps {
    sentCode: SentCode;
    isSigningIn: boolean;
    onVerified: (verifiedCode: VerifiedCode) => void;
    onChangeEmail: () => void;
}

const styles = StyleSheet.create({
    field: { marginTop: -SPACING.lg },
    input: { fontSize: 28, fontWeight: "600", letterSpacing: 6, textAlign: "center", fontVariant: ["tabular-nums"] },
    alternatives: { gap: SPACING.xs },
});

/** The second step of sign-in. The code is checked as soon as its last digit is typed, pasted or autofilled. */
export function CodeStep({ sentCode, isSigningIn, onVerified, onChangeEmail }: CodeStepProps): ReactNode {
    const showToast = useShowToast();
    const sendCode = useSendCode();
    const verifyCode = useVerifyCode(sentCode.email);
    const [code, setCode] = useState("");
    const [resendCount, setResendCount] = useState(0);
    const lifetimeText = formatCount(Math.round(sentCode.expiresInSeconds / 60), "minute");

    function handleChangeText(text: string): void {
        const digits = extractCodeDigits(text);
        setCode(digits);
        sendCode.clearError();
        verifyCode.clearError();
        if (digits.length === CODE_DIGIT_COUNT && digits !== code) {
            verifyCode.run(digits, onVerified);
        }
    }

    function handleResend(): void {
        handleChangeText("");
        sendCode.run(sentCode.email, () => {
            setResendCount(resendCount + 1);
            showToast({ message: "New code sent" });
        });
    }

    return (
        <FormBody
            footer={
                <Button
                    label="Sign in"
                    isDisabled={code.length < CODE_DIGIT_COUNT}
                    isBusy={verifyCode.isPending || isSigningIn}
                    onPress={() => verifyCode.run(code, onVerified)}
                />
            }
        >
            <EmptyState
                icon="mail-unread-outline"
                title="Check your email"
                message={`Enter the ${CODE_DIGIT_COUNT}-digit code we sent to ${sentCode.email}`}
            />
            <TextField
                label="Code"
                value={code}
                hint={`It works for ${lifetimeText}. No email? Check your spam folder.`}
                error={verifyCode.errorMessage ?? sendCode.errorMessage}
                placeholder={"•".repeat(CODE_DIGIT_COUNT)}
                autoFocus
                inputMode="numeric"
                autoComplete="one-time-code"
                maxFontSizeMultiplier={1.3}
                style={styles.field}
                inputStyle={styles.input}
                onChangeText={handleChangeText}
            />
            <View style={styles.alternatives}>
                <ResendCodeButton
                    key={resendCount}
                    waitSeconds={sentCode.resendAfterSeconds}
                    isBusy={sendCode.isPending}
                    onPress={handleResend}
                />
                <TextButton label="Use a different email" onPress={onChangeEmail} />
            </View>
        </FormBody>
    );
}
