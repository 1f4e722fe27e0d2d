"""The last-write-wins rule, without I/O."""

from dataclasses import dataclass

from deckle.sync.schemas import AcceptedResult, PushRequest, PushResult, RejectedResult, StaleResult, SyncRecord
from deckle.sync.validation import RecordRejectedError, ValidatedRecord, validate_record
from deckle.text import remove_unstorable_characters

CURSOR_BEHIND_MESSAGE = "The record would replace a version that was stored after cursor."


@dataclass(frozen=True)
class StoredRecord:
    record: SyncRecord
    sequence_number: int


@dataclass(frozen=True)
class MergePlan:
    results: list[PushResult]
    winners: list[ValidatedRecord]
    """The records to write, at most one for each `(type, id)`."""


def plan_merge(stored_records: list[StoredRecord], request: PushRequest, server_time: int) -> MergePlan:
    """Decide the result of each pushed record, in order."""
    current_records = {_get_key(stored.record): stored.record for stored in stored_records}
    unpulled_keys = _find_unpulled_keys(stored_records, request.cursor)
    winners: dict[tuple[str, str], ValidatedRecord] = {}
    results: list[PushResult] = []

    for record in request.records:
        identifiers = _get_identifiers(record)
        try:
            validated = validate_record(record, server_time)
        except RecordRejectedError as error:
            results.append(RejectedResult(status="rejected", reason=error.reason, message=str(error), **identifiers))
            continue

        key = _get_key(record)
        current = current_records.get(key)
        if current is not None and _get_version(record) < _get_version(current):
            results.append(StaleResult(status="stale", record=current, **identifiers))
            continue

        is_repeat = current is not None and _get_version(record) == _get_version(current)
        if not is_repeat and key in unpulled_keys:
            results.append(
                RejectedResult(status="rejected", reason="cursor_behind", message=CURSOR_BEHIND_MESSAGE, **identifiers)
            )
            continue

        if not is_repeat:
            current_records[key] = validated.record
            winners[key] = validated
        results.append(AcceptedResult(status="accepted", **identifiers))

    return MergePlan(results, list(winners.values()))


def _find_unpulled_keys(stored_records: list[StoredRecord], cursor: int | None) -> set[tuple[str, str]]:
    """Return the keys of the records stored after `cursor`, or none when the request has no `cursor`."""
    if cursor is None:
        return set()
    return {_get_key(stored.record) for stored in stored_records if stored.sequence_number > cursor}


def _get_key(record: SyncRecord) -> tuple[str, str]:
    return (record.type, record.id)


def _get_version(record: SyncRecord) -> tuple[int, str]:
    # Python compares strings by code point, which for ASCII is also JavaScript's order.
    return (record.updated_at, record.change_id)


def _get_identifiers(record: SyncRecord) -> dict[str, str]:
    """Return the fields that a result repeats. Those of a rejected record may not be encodable as sent."""
    return {
        "type": remove_unstorable_characters(record.type),
        "id": remove_unstorable_characters(record.id),
        "change_id": remove_unstorable_characters(record.change_id),
    }
