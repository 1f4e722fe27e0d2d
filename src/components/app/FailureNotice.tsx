import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";

import { StandaloneNotice } from "./StandaloneNotice";

interface FailureNoticeProps {
    title: string;
    message: string;
    error: unknown;
    onRetry: () => void;
}

/** A full-screen failure, with a retry and the error's text for a bug report. */
export function FailureNotice({ title, message, error, onRetry }: FailureNoticeProps): ReactNode {
    // Drizzle wraps SQLite's error, which is the informative one.
    const cause = error instanceof Error ? (error.cause ?? error) : error;
    return (
        <StandaloneNotice icon="alert-circle-outline" title={title} message={message}>
            <Button label="Try again" onPress={onRetry} />
            <AppText variant="caption" color="textMuted" numberOfLines={4} selectable isCentered>
                {String(cause)}
            </AppText>
        </StandaloneNotice>
    );
}
