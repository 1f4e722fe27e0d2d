"""Dependency aliases for the resources that the application's lifespan opens."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from deckle.database import SessionPool
from deckle.mailer import Mailer
from deckle.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.state.settings)


async def get_mailer(connection: HTTPConnection) -> Mailer:
    return cast(Mailer, connection.state.mailer)


async def get_pool(connection: HTTPConnection) -> SessionPool:
    return cast(SessionPool, connection.state.pool)


SettingsDep = Annotated[Settings, Depends(get_settings)]
MailerDep = Annotated[Mailer, Depends(get_mailer)]
PoolDep = Annotated[SessionPool, Depends(get_pool)]


async def get_database(pool: PoolDep) -> AsyncIterator[AsyncSession]:
    async with pool.open_session() as database:
        yield database


# The function scope returns the connection to the pool before a slow client downloads the response.
DatabaseDep = Annotated[AsyncSession, Depends(get_database, scope="function")]
