"""Bulk reads and writes of the records table."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, any_, cast, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import BigInteger, Boolean, Integer, TypeEngine

from deckle.account.models import Account
from deckle.sync.limits import TARGET_PAGE_BYTES
from deckle.sync.merge import StoredRecord
from deckle.sync.models import Record
from deckle.sync.schemas import PullQuery, SyncRecord
from deckle.sync.validation import IDENTIFIER_PATTERN, ValidatedRecord

SYNC_RECORD_COLUMNS = (Record.type, Record.id, Record.updated_at, Record.change_id, Record.deleted, Record.data)


async def load_matching_records(
    database: AsyncSession, account_id: UUID, records: list[SyncRecord]
) -> list[StoredRecord]:
    """Return the stored records that share an id with one of `records`."""
    record_ids = [record.id for record in records if IDENTIFIER_PATTERN.fullmatch(record.id)]
    statement = select(*SYNC_RECORD_COLUMNS, Record.sequence_number).where(
        Record.account_id == account_id, Record.id == any_(literal(record_ids, ARRAY(Text)))
    )
    return [StoredRecord(_create_sync_record(row), row.sequence_number) for row in await database.execute(statement)]


async def load_page(database: AsyncSession, account_id: UUID, query: PullQuery) -> tuple[list[SyncRecord], int]:
    """Return the records after `query.since`, bounded by count and by size, and the cursor that follows them."""
    cumulative_bytes = func.sum(Record.size_bytes).over(order_by=Record.sequence_number, rows=(None, 0))
    preceding_bytes = (cumulative_bytes - Record.size_bytes).label("preceding_bytes")
    page = (
        select(*SYNC_RECORD_COLUMNS, Record.sequence_number, preceding_bytes)
        .where(Record.account_id == account_id, Record.sequence_number > query.since)
        .order_by(Record.sequence_number)
        .limit(query.limit)
        .subquery()
    )
    statement = select(page).where(page.c.preceding_bytes < TARGET_PAGE_BYTES).order_by(page.c.sequence_number)
    rows = (await database.execute(statement)).all()
    cursor = rows[-1].sequence_number if rows else query.since
    return [_create_sync_record(row) for row in rows], cursor


async def upsert_records(database: AsyncSession, account: Account, winners: list[ValidatedRecord]) -> None:
    """Store `winners` under the next sequence numbers of `account`, which the caller has locked."""
    records = [winner.record for winner in winners]
    first_sequence_number = account.last_sequence_number + 1
    account.last_sequence_number += len(records)

    # One array per column makes this a single statement, which is several times faster than one for each row.
    columns = {
        "account_id": literal(account.id),
        "sequence_number": _unnest_values(range(first_sequence_number, account.last_sequence_number + 1), BigInteger()),
        "type": _unnest_values([record.type for record in records], Text()),
        "id": _unnest_values([record.id for record in records], Text()),
        "updated_at": _unnest_values([record.updated_at for record in records], BigInteger()),
        "change_id": _unnest_values([record.change_id for record in records], Text()),
        "deleted": _unnest_values([record.deleted for record in records], Boolean()),
        "data": cast(_unnest_values([winner.data_json.decode() for winner in winners], Text()), JSONB),
        "size_bytes": _unnest_values([len(winner.data_json) for winner in winners], Integer()),
    }
    statement = insert(Record).from_select(list(columns), select(*columns.values()))
    new_values = {column.name: column for column in statement.excluded if not column.primary_key}
    await database.execute(statement.on_conflict_do_update(constraint="pk_records", set_=new_values))


def _unnest_values(values: Sequence[object], item_type: TypeEngine[Any]) -> ColumnElement[Any]:
    return func.unnest(literal(list(values), ARRAY(item_type, dimensions=1)))


def _create_sync_record(row: Sequence[Any]) -> SyncRecord:
    """Convert a row that starts with `SYNC_RECORD_COLUMNS`."""
    record_type, record_id, updated_at, change_id, deleted, data, *_ = row
    return SyncRecord(
        type=record_type, id=record_id, updated_at=updated_at, change_id=change_id, deleted=deleted, data=data
    )
