import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import type { Credentials } from "@/api/account-api";
import { type SentCode, useSignIn, type VerifiedCode } from "@/hooks/account/use-sign-in";
import type { LocalLibraryAction } from "@/sync/account-store";

import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { OtherLibraryStep } from "./OtherLibraryStep";

type SignInStep =
    | { name: "email"; email: string }
    | { name: "code"; sentCode: SentCode }
    | { name: "otherLibrary"; credentials: Credentials };

/** The steps of sign-in. It ends on the account screen, which shows the first sync. */
export function SignInFlow({ defaultEmail }: { defaultEmail: string }): ReactNode {
    const signIn = useSignIn();
    const [step, setStep] = useState<SignInStep>({ name: "email", email: defaultEmail });

    function finishSignIn(credentials: Credentials, libraryAction: LocalLibraryAction): void {
        signIn.run({ credentials, libraryAction }, () => router.dismissTo("/account?from=sign-in"));
    }

    function handleVerified({ credentials, hasOtherLibrary }: VerifiedCode): void {
        if (hasOtherLibrary) {
            setStep({ name: "otherLibrary", credentials });
        } else {
            finishSignIn(credentials, "keep");
        }
    }

    switch (step.name) {
        case "email":
            return (
                <EmailStep defaultEmail={step.email} onCodeSent={(sentCode) => setStep({ name: "code", sentCode })} />
            );
        case "code":
            return (
                <CodeStep
                    sentCode={step.sentCode}
                    isSigningIn={signIn.isPending}
                    onVerified={handleVerified}
                    onChangeEmail={() => setStep({ name: "email", email: step.sentCode.email })}
                />
            );
        case "otherLibrary":
            return (
                <OtherLibraryStep
                    email={step.credentials.account.email}
                    isSigningIn={signIn.isPending}
                    onChoose={(libraryAction) => finishSignIn(step.credentials, libraryAction)}
                />
            );
    }
}
