"""The scheduled job that deletes expired rows and files."""

from collections.abc import Iterator
from contextlib import contextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from deckle.auth.rate_limits import delete_expired_ip_counters
from deckle.auth.service import delete_expired_challenges
from deckle.auth.sessions import delete_expired_sessions
from deckle.covers.service import delete_unreferenced_covers
from deckle.covers.storage import CoverStorage
from deckle.database import AdvisoryLockId, SessionPool
from deckle.sync.checkpoints import delete_expired_checkpoints


async def delete_expired_data(pool: SessionPool, storage: CoverStorage) -> None:
    """Run one clean-up, or nothing if another process is running one."""
    async with pool.open_session() as database:
        if not await database.scalar(select(func.pg_try_advisory_xact_lock(AdvisoryLockId.CLEANUP.value))):
            return
        await delete_unreferenced_covers(database, storage)
        await delete_expired_checkpoints(database)
        await delete_expired_sessions(database)
        await delete_expired_challenges(database)
        await delete_expired_ip_counters(database)
        await database.commit()


@contextmanager
def schedule_cleanup(pool: SessionPool, storage: CoverStorage) -> Iterator[AsyncIOScheduler]:
    """Run `delete_expired_data` at the start of each hour while the context is open."""
    scheduler = AsyncIOScheduler(timezone="UTC")
    scheduler.add_job(delete_expired_data, "cron", minute=0, args=[pool, storage], misfire_grace_time=None)
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown(wait=False)
