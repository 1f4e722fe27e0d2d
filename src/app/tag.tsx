import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";

import { DiscoverSection } from "@/components/discover/DiscoverSection";
import { ShelfScreen } from "@/components/shelf/results/ShelfScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { TAG_KINDS } from "@/models/book";
import { labelSchema } from "@/models/fields";

const tagParamsSchema = z.object({ kind: z.enum(TAG_KINDS).exclude(["shelf"]), label: labelSchema });

export default function TagScreen(): ReactNode {
    const { kind, label } = useLocalSearchParams();
    const tag = tagParamsSchema.safeParse({ kind, label }).data;
    if (!tag) {
        return <Redirect href="/shelves" />;
    }
    return (
        <ShelfScreen
            key={`${tag.kind}:${tag.label}`}
            title={tag.label}
            source={tag}
            searchLabel="Search this list"
            footer={tag.kind === "genre" && <DiscoverSection genre={tag.label} />}
            emptyState={
                <EmptyState
                    icon="pricetag-outline"
                    title="None in your library"
                    message={`Edit a book to give it this ${tag.kind}, and it will be listed here.`}
                />
            }
        />
    );
}
