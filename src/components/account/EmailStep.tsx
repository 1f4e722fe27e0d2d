import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/controls/Button";
import { CoverFan } from "@/components/cover/CoverFan";
import { FormTextField } from "@/components/form/FormTextField";
import { EmptyState } from "@/components/ui/EmptyState";
import { FormBody } from "@/components/ui/FormBody";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { type SentCode, useSendCode } from "@/hooks/account/use-sign-in";
import { emailFormSchema } from "@/models/sign-in";
import { SPACING } from "@/styles/layout";

const ACCOUNT_FEATURES = [
    { icon: "key-outline", title: "No password", subtitle: "We email you a code each time you sign in." },
    { icon: "cloud-offline-outline", title: "Works offline", subtitle: "Changes catch up when you're back online." },
    { icon: "exit-outline", title: "Leave any time", subtitle: "Delete your account and keep your books." },
] as const;

interface EmailStepProps {
    defaultEmail: string;
    onCodeSent: (sentCode: SentCode) => void;
}

/** The first step of sign-in: asks for an address and emails it a code. */
export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps): ReactNode {
    const sendCode = useSendCode();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(emailFormSchema),
        defaultValues: { email: defaultEmail },
    });
    const submitEmail = (): void => void handleSubmit(({ email }) => sendCode.run(email, onCodeSent))();

    return (
        <FormBody footer={<Button label="Email me a code" isBusy={sendCode.isPending} onPress={submitEmail} />}>
            <EmptyState
                illustration={<CoverFan coverWidth={72} />}
                title={"Your library,\non every device"}
                message="Sign in to sync your phone, your tablet and the web. It's free."
            />
            <FormTextField
                control={control}
                name="email"
                label="Email"
                icon="mail-outline"
                placeholder="you@example.com"
                hint="New here? This creates your account."
                error={formState.errors.email?.message ?? sendCode.errorMessage}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                style={{ marginTop: -SPACING.lg }}
                onChange={sendCode.clearError}
                onSubmitEditing={submitEmail}
            />
            <RowGroup>
                {ACCOUNT_FEATURES.map((feature) => (
                    <ListRow key={feature.title} titleVariant="bodyStrong" {...feature} />
                ))}
            </RowGroup>
        </FormBody>
    );
}
