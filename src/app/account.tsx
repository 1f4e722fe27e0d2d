import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AccountDetails } from "@/components/account/AccountDetails";
import { SignedOutNotice } from "@/components/account/SignedOutNotice";
import { SyncUnavailableNotice } from "@/components/account/SyncUnavailableNotice";
import { Button } from "@/components/controls/Button";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/context/services-context";
import { useAccountState } from "@/hooks/account/use-account";

export default function AccountScreen(): ReactNode {
    const { from } = useLocalSearchParams<{ from?: string }>();
    const { serverTransport } = useServices();
    const state = useAccountState();

    return (
        <Screen title="Sync">
            {state.kind === "signedIn" && <AccountDetails email={state.account.email} status={state.status} />}
            {state.kind === "signedOut" && (serverTransport ? <SignedOutNotice /> : <SyncUnavailableNotice />)}
            {state.kind === "signedIn" && from === "sign-in" && (
                <ActionFooter>
                    <Button label="Go to my library" onPress={() => router.dismissTo("/")} />
                </ActionFooter>
            )}
        </Screen>
    );
}
