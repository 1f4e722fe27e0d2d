import { ApiError, type ApiErrorCode } from "@/api/api-error";
import { formatCount } from "@/utils/number-format";

const MESSAGE_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
    invalid_request: "That email address doesn't look right. Check it and try again.",
    invalid_code: "That code isn't right. Check the newest email and try again.",
    code_expired: "That code has expired. Send a new one.",
    too_many_attempts: "Too many wrong tries for that code. Send a new one.",
    mail_unavailable: "We couldn't send the email just now. Try again in a few minutes.",
    unreachable: "Can't reach Deckle. Check your connection and try again.",
};

function formatWait(totalSeconds: number): string {
    if (totalSeconds < 60) {
        return formatCount(totalSeconds, "second");
    }
    const totalMinutes = Math.ceil(totalSeconds / 60);
    return totalMinutes < 60 ? formatCount(totalMinutes, "minute") : formatCount(Math.ceil(totalMinutes / 60), "hour");
}

/** Returns the message for a failed sign-in request, or undefined when `error` is null. */
export function describeSignInError(error: Error | null): string | undefined {
    if (error === null) {
        return undefined;
    }
    if (error instanceof ApiError && error.retryAfterSeconds !== null) {
        return `Too many tries. Try again in ${formatWait(error.retryAfterSeconds)}.`;
    }
    const message = error instanceof ApiError ? MESSAGE_BY_CODE[error.code] : undefined;
    return message ?? "Signing in isn't working just now. Try again in a few minutes.";
}
