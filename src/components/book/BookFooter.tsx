import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/controls/Button";
import { StartReadSheet } from "@/components/read/StartReadSheet";
import { useResumePrompt } from "@/components/read/use-resume-prompt";
import { ActionSheet } from "@/components/sheet/ActionSheet";
import { StartTimerButton } from "@/components/timer/StartTimerButton";
import { useLogProgress } from "@/components/timer/use-log-progress";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { useOpenSheet } from "@/context/sheet-context";
import { useChangeStatus } from "@/hooks/book/use-change-status";
import { BOOK_STATUSES, type BookStatus } from "@/models/book";
import type { BookDetail } from "@/models/book-detail";
import { STATUS_LABELS } from "@/models/book-labels";
import { isInProgress } from "@/models/book-status";
import { findOpenRead } from "@/models/read-order";
import { FOOTER_BUTTON_MAX_WIDTH, SPACING } from "@/styles/layout";

import { STATUS_ICONS } from "./status-icons";

const styles = StyleSheet.create({
    footer: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
    statusButton: { paddingHorizontal: SPACING.md },
    mainButton: { flexGrow: 1, maxWidth: FOOTER_BUTTON_MAX_WIDTH, paddingHorizontal: SPACING.sm },
});

/** Book Detail's pinned actions: change the status, and log progress or start a Read. */
export function BookFooter({ detail }: { detail: BookDetail }): ReactNode {
    const { book, reads } = detail;
    const openSheet = useOpenSheet();
    const logProgress = useLogProgress(book.id);
    const changeStatus = useChangeStatus();
    const promptToResume = useResumePrompt(detail);

    function selectStatus(status: BookStatus): void {
        const closesRead = (status === "finished" || status === "dnf") && reads.at(-1)?.outcome !== status;
        const applyStatus = (): void => changeStatus.run({ bookIds: [book.id], status });
        if (closesRead) {
            router.navigate(`/book/${book.id}/finish?outcome=${status}`);
        } else if (isInProgress(status)) {
            promptToResume(status, applyStatus);
        } else {
            applyStatus();
        }
    }

    function startReading(): void {
        const openStartSheet = (): void => openSheet(<StartReadSheet detail={detail} />);
        if (reads.at(-1)?.outcome === "dnf") {
            promptToResume("reading", openStartSheet);
        } else {
            openStartSheet();
        }
    }

    function openStatusSheet(): void {
        const actions = BOOK_STATUSES.map((status) => ({
            label: STATUS_LABELS[status],
            icon: STATUS_ICONS[status],
            isSelected: status === book.status,
            onPress: () => selectStatus(status),
        }));
        openSheet(<ActionSheet title="Status" actions={actions} />);
    }

    return (
        <ActionFooter style={styles.footer}>
            <Button
                label={STATUS_LABELS[book.status]}
                accessibilityLabel={`Status: ${STATUS_LABELS[book.status]}`}
                variant="secondary"
                trailingIcon="chevron-down"
                style={styles.statusButton}
                onPress={openStatusSheet}
            />
            {findOpenRead(reads) ? (
                <Button label="Log progress" style={styles.mainButton} onPress={logProgress} />
            ) : (
                <Button
                    label={reads.some((read) => read.outcome === "finished") ? "Start a re-read" : "Start reading"}
                    style={styles.mainButton}
                    onPress={startReading}
                />
            )}
            {book.status === "reading" && <StartTimerButton book={book} />}
        </ActionFooter>
    );
}
