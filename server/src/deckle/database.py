import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import Enum
from functools import partial
from typing import Any, ClassVar

import asyncpg
from pydantic_core import from_json
from sqlalchemy import DateTime, MetaData, Text, exc
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from deckle.errors import DatabaseUnavailableError
from deckle.settings import DatabaseSettings

logger = logging.getLogger(__name__)

# Both are below the app's 15 s request timeout, so that it receives the 503.
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

# Text that sorts by code point, whatever the database's locale.
CODE_POINT_TEXT = Text(collation="C")


class AdvisoryLockId(Enum):
    MIGRATION = 1
    CLEANUP = 2


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {str: Text, datetime: DateTime(timezone=True)}


async def open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    """Open a driver connection outside the pool, or raise `DatabaseUnavailableError`."""
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        logger.warning("Cannot connect to PostgreSQL: %r", error)
        raise DatabaseUnavailableError from error


@asynccontextmanager
async def open_engine(settings: DatabaseSettings) -> AsyncIterator[AsyncEngine]:
    """Yield an engine that connects on first use."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq options such as sslmode work.
        async_creator=partial(open_connection, settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        json_deserializer=from_json,
    )
    try:
        yield engine
    finally:
        await engine.dispose()


class SessionPool:
    """Opens database sessions in arrival order, at most one for each pooled connection.

    The engine's own queue lets a new request take a connection ahead of a waiting one, which starves it under load.
    """

    def __init__(self, engine: AsyncEngine, size: int) -> None:
        self._engine = engine
        self._semaphore = asyncio.Semaphore(size)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that rolls back whatever the caller does not commit.

        An exhausted pool or a lost connection raises `DatabaseUnavailableError`.
        """
        await self._acquire_semaphore()
        try:
            async with AsyncSession(self._engine, expire_on_commit=False) as database:
                yield database
        except exc.DBAPIError as error:
            if not error.connection_invalidated:
                raise
            logger.warning("Lost a PostgreSQL connection during a transaction")
            raise DatabaseUnavailableError from error
        finally:
            self._semaphore.release()

    async def _acquire_semaphore(self) -> None:
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError as error:
            logger.warning("No pooled connection became available within %d s", POOL_TIMEOUT_SECONDS)
            raise DatabaseUnavailableError from error


@asynccontextmanager
async def open_session_pool(settings: DatabaseSettings) -> AsyncIterator[SessionPool]:
    async with open_engine(settings) as engine:
        yield SessionPool(engine, settings.database_pool_size)
