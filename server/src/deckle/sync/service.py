import time
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from deckle.account.models import Account
from deckle.auth.errors import UnauthorizedError
from deckle.auth.tokens import Principal
from deckle.live_updates.events import publish_event
from deckle.sync import repository
from deckle.sync.checkpoints import add_checkpoint, verify_checkpoint
from deckle.sync.merge import plan_merge
from deckle.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse


async def push_records(database: AsyncSession, principal: Principal, request: PushRequest) -> PushResponse:
    # The row lock makes sequence numbers commit in order. With a timestamp or a PostgreSQL sequence, a slow
    # transaction could commit a number below a cursor that another device has already passed.
    account = await database.get(Account, principal.account_id, with_for_update={"key_share": True})
    if account is None:
        raise UnauthorizedError
    await verify_checkpoint(database, account.id, request.checkpoint)

    server_time = _get_server_time()
    stored_records = await repository.load_matching_records(database, account.id, request.records)
    plan = plan_merge(stored_records, request, server_time)
    if plan.winners:
        await repository.upsert_records(database, account, plan.winners)
        await publish_event(database, "library_changed", principal)

    checkpoint_id = add_checkpoint(database, account)
    await database.commit()
    return PushResponse(results=plan.results, checkpoint=checkpoint_id, server_time=server_time)


async def pull_records(database: AsyncSession, account_id: UUID, query: PullQuery) -> PullResponse:
    await verify_checkpoint(database, account_id, query.checkpoint)
    records, cursor = await repository.load_page(database, account_id, query)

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


def _get_server_time() -> int:
    return time.time_ns() // 1_000_000
