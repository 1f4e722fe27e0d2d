from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from deckle.auth.tokens import Principal

CHANNEL = "deckle_events"

EventKind = Literal["library_changed", "session_revoked", "account_deleted"]


class AccountEvent(BaseModel):
    """The NOTIFY payload that server processes exchange. It is never sent to a client."""

    kind: EventKind
    account_id: UUID
    source_session_id: UUID


async def publish_event(database: AsyncSession, kind: EventKind, principal: Principal) -> None:
    """Queue an event that PostgreSQL delivers to every server process if the caller's transaction commits."""
    event = AccountEvent(kind=kind, account_id=principal.account_id, source_session_id=principal.session_id)
    await database.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))
