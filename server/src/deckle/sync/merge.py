"""The last-write-wins rule, without I/O."""

from collections.abc import Iterable
from dataclasses import dataclass

from deckle.sync.schemas import AcceptedResult, PushResult, RejectedResult, StaleResult, SyncRecord
from deckle.sync.validation import RecordRejectedError, ValidatedRecord, validate_record
from deckle.text import remove_unstorable_characters


@dataclass(frozen=True)
class MergePlan:
    results: list[PushResult]
    winners: list[ValidatedRecord]
    """The records to write, at most one for each `(type, id)`."""


def plan_merge(stored_records: Iterable[SyncRecord], pushed_records: list[SyncRecord], server_time: int) -> MergePlan:
    """Decide the result of each pushed record, in order."""
    current_records = {(record.type, record.id): record for record in stored_records}
    winners: dict[tuple[str, str], ValidatedRecord] = {}
    results: list[PushResult] = []

    for record in pushed_records:
        identifiers = _get_identifiers(record)
        try:
            validated = validate_record(record, server_time)
        except RecordRejectedError as error:
            results.append(RejectedResult(status="rejected", reason=error.reason, message=str(error), **identifiers))
            continue

        key = (record.type, record.id)
        current = current_records.get(key)
        if current is not None and _get_version(record) < _get_version(current):
            results.append(StaleResult(status="stale", record=current, **identifiers))
            continue

        is_repeat = current is not None and _get_version(record) == _get_version(current)
        if not is_repeat:
            current_records[key] = validated.record
            winners[key] = validated
        results.append(AcceptedResult(status="accepted", **identifiers))

    return MergePlan(results, list(winners.values()))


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
