from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from deckle.auth.errors import UnauthorizedError
from deckle.auth.models import AuthSession
from deckle.auth.tokens import Principal
from deckle.live_updates.events import publish_event

SESSION_IDLE_TIMEOUT = timedelta(days=180)
# Extending the expiry on every request would turn each pull into a write.
SESSION_RENEWAL_INTERVAL = timedelta(days=1)


def add_session(database: AsyncSession, account_id: UUID) -> Principal:
    """Add a session to the caller's transaction."""
    session = AuthSession(id=uuid4(), account_id=account_id, expires_at=datetime.now(UTC) + SESSION_IDLE_TIMEOUT)
    database.add(session)
    return Principal(account_id=account_id, session_id=session.id)


async def verify_session(database: AsyncSession, principal: Principal) -> None:
    """Extend the session of `principal`, or raise `UnauthorizedError` if it expired or was revoked."""
    now = datetime.now(UTC)
    matches_principal = (AuthSession.id == principal.session_id) & (AuthSession.account_id == principal.account_id)
    expires_at = await database.scalar(select(AuthSession.expires_at).where(matches_principal))
    if expires_at is None or expires_at <= now:
        raise UnauthorizedError

    renewed_expires_at = now + SESSION_IDLE_TIMEOUT
    if renewed_expires_at - expires_at > SESSION_RENEWAL_INTERVAL:
        await database.execute(update(AuthSession).where(matches_principal).values(expires_at=renewed_expires_at))
        await database.commit()


async def revoke_session(database: AsyncSession, principal: Principal) -> None:
    await database.execute(delete(AuthSession).where(AuthSession.id == principal.session_id))
    await publish_event(database, "session_revoked", principal)
    await database.commit()


async def delete_expired_sessions(database: AsyncSession) -> None:
    await database.execute(delete(AuthSession).where(AuthSession.expires_at < datetime.now(UTC)))
