import time
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckle.account.models import Account
from deckle.auth.errors import UnauthorizedError
from deckle.auth.tokens import Principal
from deckle.live_updates.events import publish_event
from deckle.sync.errors import UnknownCheckpointError
from deckle.sync.limits import TARGET_PAGE_BYTES
from deckle.sync.merge import plan_merge
from deckle.sync.models import Checkpoint, Record
from deckle.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse, SyncRecord
from deckle.sync.validation import IDENTIFIER_PATTERN, ValidatedRecord

# A device whose checkpoint has been deleted uploads its library again, which is slow but loses nothing.
CHECKPOINT_RETENTION = timedelta(days=180)


async def push_records(database: AsyncSession, principal: Principal, request: PushRequest) -> PushResponse:
    # The row lock makes sequence numbers commit in order. With a timestamp or a PostgreSQL sequence, a slow
    # transaction could commit a number below a cursor that another device has already passed.
    account = await database.get(Account, principal.account_id, with_for_update={"key_share": True})
    if account is None:
        raise UnauthorizedError
    await _verify_checkpoint(database, account.id, request.checkpoint)

    server_time = _get_server_time()
    stored_records = await _load_stored_records(database, account.id, request.records)
    plan = plan_merge(stored_records, request.records, server_time)
    if plan.winners:
        await _write_records(database, account, plan.winners)
        await publish_event(database, "library_changed", principal)

    checkpoint = Checkpoint(account_id=account.id, id=str(uuid4()))
    database.add(checkpoint)
    account.last_checkpoint_id = checkpoint.id
    await database.commit()
    return PushResponse(results=plan.results, checkpoint=checkpoint.id, server_time=server_time)


async def pull_records(database: AsyncSession, account_id: UUID, query: PullQuery) -> PullResponse:
    await _verify_checkpoint(database, account_id, query.checkpoint)
    records, cursor = await _load_page(database, account_id, query)

    # Read after the records, so that the checkpoint is at least as new as each of them.
    account = await database.get(Account, account_id)
    if account is None:
        raise UnauthorizedError
    return PullResponse(
        records=records,
        cursor=cursor,
        has_more=cursor < account.last_sequence_number,
        checkpoint=account.last_checkpoint_id,
        server_time=_get_server_time(),
    )


async def delete_expired_checkpoints(database: AsyncSession) -> None:
    """Delete the checkpoints older than `CHECKPOINT_RETENTION`, except the newest of each account."""
    is_newest = exists().where(Account.id == Checkpoint.account_id, Account.last_checkpoint_id == Checkpoint.id)
    cutoff = datetime.now(UTC) - CHECKPOINT_RETENTION
    await database.execute(delete(Checkpoint).where(Checkpoint.created_at < cutoff, ~is_newest))


def _get_server_time() -> int:
    return time.time_ns() // 1_000_000


async def _verify_checkpoint(database: AsyncSession, account_id: UUID, checkpoint_id: str | None) -> None:
    if checkpoint_id is not None and await database.get(Checkpoint, (account_id, checkpoint_id)) is None:
        raise UnknownCheckpointError


async def _load_stored_records(
    database: AsyncSession, account_id: UUID, pushed_records: list[SyncRecord]
) -> list[SyncRecord]:
    record_ids = [record.id for record in pushed_records if IDENTIFIER_PATTERN.fullmatch(record.id)]
    rows = await database.scalars(select(Record).where(Record.account_id == account_id, Record.id.in_(record_ids)))
    return [SyncRecord.model_validate(row) for row in rows]


async def _write_records(database: AsyncSession, account: Account, winners: list[ValidatedRecord]) -> None:
    rows = [
        {
            **dict(winner.record),
            "account_id": account.id,
            "sequence_number": sequence_number,
            "size_bytes": winner.size_bytes,
        }
        for sequence_number, winner in enumerate(winners, start=account.last_sequence_number + 1)
    ]
    statement = insert(Record)
    new_values = {column.name: column for column in statement.excluded if not column.primary_key}
    await database.execute(statement.on_conflict_do_update(constraint="pk_records", set_=new_values), rows)
    account.last_sequence_number += len(winners)


async def _load_page(database: AsyncSession, account_id: UUID, query: PullQuery) -> tuple[list[SyncRecord], int]:
    """Return the records after `query.since`, bounded by count and by size, and the cursor that follows them."""
    cumulative_bytes = func.sum(Record.size_bytes).over(order_by=Record.sequence_number, rows=(None, 0))
    page = (
        select(Record, (cumulative_bytes - Record.size_bytes).label("preceding_bytes"))
        .where(Record.account_id == account_id, Record.sequence_number > query.since)
        .order_by(Record.sequence_number)
        .limit(query.limit)
        .subquery()
    )
    statement = select(page).where(page.c.preceding_bytes < TARGET_PAGE_BYTES).order_by(page.c.sequence_number)
    rows = (await database.execute(statement)).all()
    cursor = rows[-1].sequence_number if rows else query.since
    return [SyncRecord.model_validate(row, by_alias=False, by_name=True) for row in rows], cursor
