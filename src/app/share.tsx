import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { MissingCardNotice } from "@/components/share/MissingCardNotice";
import { ShareCardLoader } from "@/components/share/ShareCardLoader";
import { navigateBack } from "@/components/ui/navigate-back";
import { Screen } from "@/components/ui/Screen";
import { cardRequestSchema } from "@/models/share-card";

export default function ShareScreen(): ReactNode {
    const request = cardRequestSchema.safeParse(useLocalSearchParams()).data;
    return (
        <Screen
            title="Share"
            width="wide"
            headerLeft={<IconButton icon="close" label="Close" onPress={navigateBack} />}
        >
            {request ? (
                <ShareCardLoader key={JSON.stringify(request)} request={request} />
            ) : (
                <MissingCardNotice kind="invalidLink" />
            )}
        </Screen>
    );
}
