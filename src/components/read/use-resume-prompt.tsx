import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { useReopenRead } from "@/hooks/progress/use-read-actions";
import { isJustFinished } from "@/models/book-card";
import { type BookDetail, getReadProgress } from "@/models/book-detail";
import { formatPosition } from "@/models/position";

type PromptToResume = (status: "reading" | "paused", onNewRead: () => void) => void;

/**
 * Returns a function that offers to reopen the book's latest Read with `status`, or to call `onNewRead`.
 * It calls `onNewRead` without asking unless that Read is closed, and has progress or a recent finish date.
 */
export function useResumePrompt(detail: BookDetail): PromptToResume {
    const openSheet = useOpenSheet();
    const today = useToday();
    const reopenRead = useReopenRead();

    return (status, onNewRead) => {
        const read = detail.reads.at(-1);
        const { position, unit } = getReadProgress(detail, read);
        if (!read || read.outcome === "in_progress" || (position === 0 && !isJustFinished(read, today))) {
            onNewRead();
            return;
        }
        const actions: SheetAction[] = [
            {
                label:
                    read.outcome === "dnf"
                        ? `Continue from ${formatPosition(position, unit)}`
                        : "I haven't finished yet",
                icon: "bookmark-outline",
                onPress: () => reopenRead({ readId: read.id, status }),
            },
            { label: "Start a new read", icon: "refresh-outline", onPress: onNewRead },
        ];
        openSheet(<ActionSheet title={detail.book.title} actions={actions} />);
    };
}
