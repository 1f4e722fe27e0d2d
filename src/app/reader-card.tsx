import type { ReactNode } from "react";

import { MAX_SLOT_HEIGHT } from "@/components/reader-card/CoverSlotsField";
import { ReaderCardForm } from "@/components/reader-card/ReaderCardForm";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useReaderProfile } from "@/hooks/reader-card/use-reader-card";
import { CONTROL_HEIGHT } from "@/styles/layout";

export default function ReaderCardScreen(): ReactNode {
    const skeleton = (
        <ScrollBody>
            <SkeletonBlock height={MAX_SLOT_HEIGHT} />
            <SkeletonBlock height={CONTROL_HEIGHT} />
            <SkeletonBlock height={CONTROL_HEIGHT} />
        </ScrollBody>
    );
    return (
        <Screen title="Reader Card">
            <QueryView query={useReaderProfile()} skeleton={skeleton}>
                {(profile) => <ReaderCardForm profile={profile} />}
            </QueryView>
        </Screen>
    );
}
