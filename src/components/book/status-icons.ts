import type { IconName } from "@/components/ui/Icon";
import type { BookStatus } from "@/models/book";

export const STATUS_ICONS: Record<BookStatus, IconName> = {
    reading: "book-outline",
    want: "bookmark-outline",
    finished: "checkmark-circle-outline",
    paused: "pause-circle-outline",
    dnf: "close-circle-outline",
};
