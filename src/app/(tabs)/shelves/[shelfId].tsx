import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BuiltInShelfScreen } from "@/components/shelf/results/BuiltInShelfScreen";
import { CustomShelfScreen } from "@/components/shelf/results/CustomShelfScreen";
import { BOOK_STATUSES } from "@/models/book";
import { ALL_BOOKS_SHELF_ID } from "@/models/shelf-query";

export default function ShelfRoute(): ReactNode {
    const { shelfId } = useLocalSearchParams<{ shelfId: string }>();
    const status = BOOK_STATUSES.find((candidate) => candidate === shelfId) ?? null;

    return status !== null || shelfId === ALL_BOOKS_SHELF_ID ? (
        <BuiltInShelfScreen key={shelfId} status={status} />
    ) : (
        <CustomShelfScreen key={shelfId} shelfId={shelfId} />
    );
}
