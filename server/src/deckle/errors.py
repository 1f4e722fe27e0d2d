from collections import defaultdict
from typing import Any, ClassVar, Literal

from deckle.schemas import ApiModel

ErrorCode = Literal[
    "invalid_request",
    "not_found",
    "method_not_allowed",
    "payload_too_large",
    "internal_error",
    "database_unavailable",
    "mail_unavailable",
    "media_unavailable",
    "unauthorized",
    "invalid_code",
    "code_expired",
    "too_many_attempts",
    "rate_limited",
    "unknown_checkpoint",
    "cover_not_found",
    "cover_hash_mismatch",
    "unsupported_cover_type",
    "book_not_found",
]


class ErrorResponse(ApiModel):
    """The body of every error response."""

    code: ErrorCode
    message: str
    """For developers. Clients choose their own text from `code`."""
    retry_after_seconds: int | None = None
    """Present when `code` is `rate_limited`."""


class ApiError(Exception):
    """An expected failure that maps to one HTTP status and one error code."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    default_message: ClassVar[str]

    def __init__(self, message: str | None = None, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(message or self.default_message)
        self.retry_after_seconds = retry_after_seconds


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    default_message = "A parameter or the request body is malformed."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    default_message = "No route matches the path."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    default_message = "The route does not support the method."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    default_message = "The request body exceeds its limit: 5 MB for a push, 2 MB for a cover, otherwise 16 KB."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    default_message = "The server failed to process the request."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    default_message = "The database is unavailable. Retry with backoff."


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that declares `error_types` in OpenAPI."""
    lines_by_status: dict[int, list[str]] = defaultdict(list)
    for error_type in error_types:
        lines_by_status[error_type.status_code].append(f"`{error_type.code}`: {error_type.default_message}")
    return {
        status_code: {"model": ErrorResponse, "description": "\n\n".join(lines)}
        for status_code, lines in lines_by_status.items()
    }
