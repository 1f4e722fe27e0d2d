import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { useUndoableDelete } from "@/hooks/library/use-undoable-delete";
import { useUpdateReviewCopy } from "@/hooks/review-copy/use-review-copies";
import type { Book } from "@/models/book";
import type { ReviewCopy } from "@/models/review-copy";
import { describeReviewStatus, getReviewGroup } from "@/models/review-deadline";
import { SPACING } from "@/styles/layout";
import { formatShortDate } from "@/utils/date-format";
import type { CalendarDate } from "@/utils/dates";

import { PostedReviewSheet } from "./PostedReviewSheet";
import { ReviewCopySheet } from "./ReviewCopySheet";

const STATE_ICONS = {
    pending: "time-outline",
    posted: "checkmark-circle-outline",
    declined: "close-circle-outline",
} as const;

function describeDetails({ source, receivedAt, dueAt, state, postedWhere }: ReviewCopy, today: CalendarDate): string {
    const lines = [
        state === "posted" && postedWhere.length > 0 && `On ${postedWhere.join(", ")}`,
        `${source} · due ${formatShortDate(dueAt, today)}`,
        receivedAt && `Received ${formatShortDate(receivedAt, today)}`,
    ];
    return lines.filter(Boolean).join("\n");
}

/** One review copy on Book Detail, with the actions for its state. */
export function ReviewCopyCard({ book, reviewCopy }: { book: Book; reviewCopy: ReviewCopy }): ReactNode {
    const { id, state } = reviewCopy;
    const today = useToday();
    const openSheet = useOpenSheet();
    const updateReviewCopy = useUpdateReviewCopy();
    const deleteReviewCopy = useUndoableDelete("reviewCopy", "Review copy removed");

    const openPostedSheet = (): void => openSheet(<PostedReviewSheet reviewCopy={reviewCopy} />);
    const reopenCopy = (): void => updateReviewCopy.run({ id, state: "pending", postedAt: null });
    const actionsByState: Record<ReviewCopy["state"], SheetAction[]> = {
        pending: [
            {
                label: "Decline to review",
                icon: "close-circle-outline",
                onPress: () => updateReviewCopy.run({ id, state: "declined" }),
            },
        ],
        posted: [
            { label: "Edit where it's posted", icon: "globe-outline", onPress: openPostedSheet },
            { label: "Undo posted", icon: "arrow-undo-outline", onPress: reopenCopy },
        ],
        declined: [{ label: "Undo decline", icon: "arrow-undo-outline", onPress: reopenCopy }],
    };
    const actions: SheetAction[] = [
        {
            label: "Edit source and dates",
            icon: "create-outline",
            onPress: () => openSheet(<ReviewCopySheet book={book} reviewCopy={reviewCopy} />),
        },
        ...actionsByState[state],
        {
            label: "Remove review copy",
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => deleteReviewCopy(id),
        },
    ];

    return (
        <Card style={{ gap: 0, paddingTop: SPACING.xs, paddingBottom: state === "pending" ? undefined : SPACING.xs }}>
            <ListRow
                icon={STATE_ICONS[state]}
                title={`Review ${describeReviewStatus(reviewCopy, today)}`}
                titleVariant="bodyStrong"
                subtitle={describeDetails(reviewCopy, today)}
                isDestructive={getReviewGroup(reviewCopy, today) === "overdue"}
                trailing={
                    <IconButton
                        icon="ellipsis-horizontal"
                        color="textMuted"
                        label="Review copy options"
                        onPress={() => openSheet(<ActionSheet title="Review copy" actions={actions} />)}
                    />
                }
            />
            {state === "pending" && <Button label="Mark as posted" variant="secondary" onPress={openPostedSheet} />}
        </Card>
    );
}
