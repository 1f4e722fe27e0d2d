import type { ReactNode } from "react";

import { SignInFlow } from "@/components/account/SignInFlow";
import { SyncUnavailableNotice } from "@/components/account/SyncUnavailableNotice";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/context/services-context";
import { useAccountState } from "@/hooks/account/use-account";

export default function SignInScreen(): ReactNode {
    const { serverTransport } = useServices();
    const state = useAccountState();
    const defaultEmail = state.kind === "signedIn" ? state.account.email : "";

    return (
        <Screen title="Sign in">
            {serverTransport ? <SignInFlow defaultEmail={defaultEmail} /> : <SyncUnavailableNotice />}
        </Screen>
    );
}
