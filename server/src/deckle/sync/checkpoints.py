"""Checkpoints, which let a device detect that the database was restored from a backup."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists
from sqlalchemy.ext.asyncio import AsyncSession

from deckle.account.models import Account
from deckle.sync.errors import UnknownCheckpointError
from deckle.sync.models import Checkpoint

# A device whose checkpoint has been deleted uploads its library again, which is slow but loses nothing.
CHECKPOINT_RETENTION = timedelta(days=180)


def add_checkpoint(database: AsyncSession, account: Account) -> str:
    """Add the newest checkpoint of `account` to the caller's transaction, and return its id."""
    checkpoint = Checkpoint(account_id=account.id, id=str(uuid4()))
    database.add(checkpoint)
    account.last_checkpoint_id = checkpoint.id
    return checkpoint.id


async def verify_checkpoint(database: AsyncSession, account_id: UUID, checkpoint_id: str | None) -> None:
    """Raise `UnknownCheckpointError` unless `checkpoint_id` is None or a checkpoint of the account."""
    if checkpoint_id is not None and await database.get(Checkpoint, (account_id, checkpoint_id)) is None:
        raise UnknownCheckpointError


async def delete_expired_checkpoints(database: AsyncSession) -> None:
    """Delete the checkpoints older than `CHECKPOINT_RETENTION`, except the newest of each account."""
    is_newest = exists().where(Account.id == Checkpoint.account_id, Account.last_checkpoint_id == Checkpoint.id)
    cutoff = datetime.now(UTC) - CHECKPOINT_RETENTION
    await database.execute(delete(Checkpoint).where(Checkpoint.created_at < cutoff, ~is_newest))
