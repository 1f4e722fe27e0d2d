"""Per-record checks. They run outside the request schema so that one invalid record cannot fail a whole push."""

import math
import re
from dataclasses import dataclass
from typing import Any

from pydantic_core import to_json

from deckle.sync.limits import MAX_CLOCK_SKEW_MS, MAX_DATA_DEPTH, MAX_IDENTIFIER_LENGTH, MAX_RECORD_BYTES
from deckle.sync.schemas import RejectionReason, SyncRecord
from deckle.text import remove_unstorable_characters

IDENTIFIER_PATTERN = re.compile(rf"[!-~]{{1,{MAX_IDENTIFIER_LENGTH}}}")


class RecordRejectedError(Exception):
    def __init__(self, reason: RejectionReason, message: str) -> None:
        super().__init__(message)
        self.reason: RejectionReason = reason


@dataclass(frozen=True)
class ValidatedRecord:
    record: SyncRecord
    size_bytes: int


def validate_record(record: SyncRecord, server_time: int) -> ValidatedRecord:
    """Return `record` with data that `jsonb` can store, or raise `RecordRejectedError`."""
    for name, value in (("type", record.type), ("id", record.id), ("changeId", record.change_id)):
        if not IDENTIFIER_PATTERN.fullmatch(value):
            message = f"{name} must be 1 to {MAX_IDENTIFIER_LENGTH} printable ASCII characters without spaces."
            raise RecordRejectedError("invalid_record", message)
    if record.updated_at < 0:
        raise RecordRejectedError("invalid_record", "updatedAt must not be negative.")
    if record.updated_at > server_time + MAX_CLOCK_SKEW_MS:
        raise RecordRejectedError("clock_ahead", f"updatedAt is over {MAX_CLOCK_SKEW_MS} ms ahead of serverTime.")

    data = _sanitize_value(record.data, depth=0)
    size_bytes = len(to_json(data))
    if size_bytes > MAX_RECORD_BYTES:
        raise RecordRejectedError("record_too_large", f"data is {size_bytes} bytes; the limit is {MAX_RECORD_BYTES}.")
    return ValidatedRecord(record.model_copy(update={"data": data}), size_bytes)


def _sanitize_value(value: Any, depth: int) -> Any:
    if depth > MAX_DATA_DEPTH:
        raise RecordRejectedError("invalid_record", f"data is nested over {MAX_DATA_DEPTH} levels deep.")
    if isinstance(value, str):
        return remove_unstorable_characters(value)
    if isinstance(value, list):
        return [_sanitize_value(item, depth + 1) for item in value]
    if isinstance(value, dict):
        return {remove_unstorable_characters(key): _sanitize_value(item, depth + 1) for key, item in value.items()}
    if isinstance(value, float) and not math.isfinite(value):
        raise RecordRejectedError("invalid_record", "data holds a number that is not finite.")
    return value
