"""Per-record checks. They run outside the request schema so that one invalid record cannot fail a whole push."""

import math
import re
from contextlib import suppress
from dataclasses import dataclass
from typing import Any

from pydantic_core import PydanticSerializationError, to_json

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
    data_json: bytes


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

    validated = _sanitize_record(record)
    size_bytes = len(validated.data_json)
    if size_bytes > MAX_RECORD_BYTES:
        raise RecordRejectedError("record_too_large", f"data is {size_bytes} bytes; the limit is {MAX_RECORD_BYTES}.")
    return validated


def _sanitize_record(record: SyncRecord) -> ValidatedRecord:
    # Visiting every value is slow, and most records' JSON shows that it is unnecessary. A lone surrogate fails to_json.
    with suppress(PydanticSerializationError):
        data_json = to_json(record.data)
        if not _may_need_sanitizing(data_json):
            return ValidatedRecord(record, data_json)
    data = _sanitize_value(record.data, depth=0)
    return ValidatedRecord(record.model_copy(update={"data": data}), to_json(data))


def _may_need_sanitizing(data_json: bytes) -> bool:
    container_count = data_json.count(b"{") + data_json.count(b"[")
    return container_count > MAX_DATA_DEPTH or any(token in data_json for token in (rb"\u0000", b"NaN", b"Infinity"))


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
