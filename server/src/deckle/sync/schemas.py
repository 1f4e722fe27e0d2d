from typing import Annotated, Any, Literal

from pydantic import Field

from deckle.schemas import ApiModel
from deckle.sync.limits import DEFAULT_PAGE_RECORD_COUNT, MAX_PAGE_RECORD_COUNT, MAX_PUSH_RECORD_COUNT

MAX_SAFE_INTEGER = 2**53 - 1

CheckpointId = Annotated[str, Field(pattern=r"^[!-~]{1,128}$")]
RejectionReason = Literal["clock_ahead", "cursor_behind", "record_too_large", "invalid_record"]


class SyncRecord(ApiModel):
    """One version of a record. The greater `(updatedAt, changeId)` wins.

    `type`, `id` and `changeId` are opaque: 1 to 128 printable ASCII characters without spaces.
    """

    type: str
    id: str
    updated_at: int
    """Milliseconds since the Unix epoch."""
    change_id: str
    """Compared by code point."""
    deleted: bool
    data: dict[str, Any]
    """At most 256 KB as JSON, and 32 levels deep. Stored as sent, without U+0000 and lone surrogates."""


class PushRequest(ApiModel):
    checkpoint: CheckpointId | None = None
    """The checkpoint of the client's latest response, or null if it has none."""
    cursor: int | None = Field(default=None, ge=0, le=MAX_SAFE_INTEGER)
    """The `cursor` of the client's latest pull. If given, no version that was stored after it is replaced."""
    records: list[SyncRecord] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class RecordResult(ApiModel):
    type: str
    id: str
    change_id: str
    """The `changeId` that was sent."""


class AcceptedResult(RecordResult):
    """The server holds this version, from this push or an earlier one."""

    status: Literal["accepted"]


class StaleResult(RecordResult):
    """The server holds a greater version, returned in `record`."""

    status: Literal["stale"]
    record: SyncRecord


class RejectedResult(RecordResult):
    """The record was not stored.

    After `clock_ahead` (over 5 minutes), restamp it to `serverTime` and retry. After `cursor_behind`, pull and retry.
    """

    status: Literal["rejected"]
    reason: RejectionReason
    message: str


PushResult = Annotated[AcceptedResult | StaleResult | RejectedResult, Field(discriminator="status")]


class PushResponse(ApiModel):
    results: list[PushResult]
    """One result per record, in request order."""
    checkpoint: str
    server_time: int
    """Milliseconds since the Unix epoch."""


class PullQuery(ApiModel):
    since: int = Field(default=0, ge=0, le=MAX_SAFE_INTEGER)
    """The `cursor` of the previous page, or 0 for the whole library."""
    checkpoint: CheckpointId | None = None
    """The checkpoint of the client's latest response. Omit it if there is none."""
    limit: int = Field(default=DEFAULT_PAGE_RECORD_COUNT, ge=1, le=MAX_PAGE_RECORD_COUNT)
    """The maximum record count. A page of large records holds fewer."""


class PullResponse(ApiModel):
    records: list[SyncRecord]
    cursor: int
    """The sequence number to send as the next `since`."""
    has_more: bool
    checkpoint: str | None
    """Null until the account's first push or cover upload."""
    server_time: int
    """Milliseconds since the Unix epoch."""
