import type { ReactNode } from "react";

import { AccountDetails } from "@/components/account/AccountDetails";
import { SignedOutNotice } from "@/components/account/SignedOutNotice";
import { SyncUnavailableNotice } from "@/components/account/SyncUnavailableNotice";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/context/services-context";
import { useAccountState } from "@/hooks/account/use-account";

export default function AccountScreen(): ReactNode {
    const { serverTransport } = useServices();
    const state = useAccountState();

    return (
        <Screen title="Sync">
            {state.kind === "signedIn" && <AccountDetails email={state.account.email} status={state.status} />}
            {state.kind === "signedOut" && (serverTransport ? <SignedOutNotice /> : <SyncUnavailableNotice />)}
        </Screen>
    );
}
