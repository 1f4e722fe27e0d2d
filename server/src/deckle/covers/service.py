import hashlib
from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckle.account.models import Account
from deckle.auth.errors import UnauthorizedError
from deckle.auth.tokens import Principal
from deckle.covers.errors import CoverHashMismatchError, CoverNotFoundError, UnsupportedCoverTypeError
from deckle.covers.models import Cover
from deckle.covers.schemas import CoverUploadResponse
from deckle.covers.storage import CoverKey, CoverStorage
from deckle.errors import PayloadTooLargeError
from deckle.live_updates.events import publish_event
from deckle.sync.checkpoints import add_checkpoint, verify_checkpoint
from deckle.sync.models import Record

MAX_COVER_BYTES = 2 * 1024 * 1024
JPEG_SIGNATURE = b"\xff\xd8\xff"
# A device can upload a cover and go offline before it pushes the book.
UNREFERENCED_COVER_RETENTION = timedelta(days=30)


async def store_cover(
    database: AsyncSession,
    storage: CoverStorage,
    principal: Principal,
    book_id: str,
    content_hash: str,
    content: bytes,
    checkpoint_id: str | None,
) -> CoverUploadResponse:
    if len(content) > MAX_COVER_BYTES:
        raise PayloadTooLargeError
    if not content.startswith(JPEG_SIGNATURE):
        raise UnsupportedCoverTypeError
    if hashlib.sha256(content).hexdigest() != content_hash:
        raise CoverHashMismatchError

    # FOR KEY SHARE makes a concurrent account deletion wait, so that it also deletes this file.
    account = await database.get(Account, principal.account_id, with_for_update={"read": True, "key_share": True})
    if account is None:
        raise UnauthorizedError
    await verify_checkpoint(database, account.id, checkpoint_id)

    key = CoverKey(principal.account_id, book_id, content_hash)
    statement = insert(Cover).values(asdict(key))
    await database.execute(statement.on_conflict_do_update(constraint="pk_covers", set_={"uploaded_at": func.now()}))
    await storage.write_file(key, content)
    await publish_event(database, "library_changed", principal)
    new_checkpoint_id = add_checkpoint(database, account)
    await database.commit()
    return CoverUploadResponse(checkpoint=new_checkpoint_id)


async def read_cover(
    database: AsyncSession, storage: CoverStorage, account_id: UUID, book_id: str, content_hash: str | None
) -> bytes:
    """Return the cover with `content_hash`, or the book's newest upload if it is None."""
    statement = select(Cover.content_hash).where(Cover.account_id == account_id, Cover.book_id == book_id)
    if content_hash is not None:
        statement = statement.where(Cover.content_hash == content_hash)
    stored_hash = await database.scalar(statement.order_by(Cover.uploaded_at.desc()).limit(1))
    if stored_hash is None:
        raise CoverNotFoundError

    content = await storage.read_file(CoverKey(account_id, book_id, stored_hash))
    if content is None:
        raise CoverNotFoundError
    return content


async def delete_unreferenced_covers(database: AsyncSession, storage: CoverStorage) -> None:
    """Delete old uploads that are not the `coverHash` of their book. A tombstone counts, as it can be restored."""
    is_referenced = exists().where(
        Record.account_id == Cover.account_id,
        Record.id == Cover.book_id,
        Record.data["coverHash"].astext == Cover.content_hash,
    )
    deleted_rows = await database.execute(
        delete(Cover)
        .where(Cover.uploaded_at < datetime.now(UTC) - UNREFERENCED_COVER_RETENTION, ~is_referenced)
        .returning(Cover.account_id, Cover.book_id, Cover.content_hash)
    )
    # The rows stay locked until the caller commits, so a concurrent upload of the same cover writes its file later.
    for account_id, book_id, content_hash in deleted_rows:
        await storage.delete_file(CoverKey(account_id, book_id, content_hash))
