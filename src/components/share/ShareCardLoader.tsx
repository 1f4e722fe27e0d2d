import type { ReactNode } from "react";

import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { usePreviewSize } from "@/hooks/share/use-preview-size";
import { useShareCard } from "@/hooks/share/use-share-card";
import type { CardRequest } from "@/models/share-card";
import { MIN_TOUCH_SIZE, RADII } from "@/styles/layout";

import { MissingCardNotice } from "./MissingCardNotice";
import { ShareComposer } from "./ShareComposer";

function ShareSkeleton(): ReactNode {
    return (
        <ScrollBody contentContainerStyle={{ alignItems: "center" }}>
            <SkeletonBlock height={MIN_TOUCH_SIZE} borderRadius={RADII.control} />
            <SkeletonBlock width="80%" height={usePreviewSize().height} />
        </ScrollBody>
    );
}

/** Loads the card of `request`, then shows its composer or the reason that there is none. */
export function ShareCardLoader({ request }: { request: CardRequest }): ReactNode {
    return (
        <QueryView query={useShareCard(request)} skeleton={<ShareSkeleton />}>
            {(card) => (card ? <ShareComposer {...card} /> : <MissingCardNotice kind={request.card} />)}
        </QueryView>
    );
}
