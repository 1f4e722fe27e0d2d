"""Dependency aliases for the resources that the application's lifespan opens."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from deckle.database import open_database_session
from deckle.mailer import Mailer
from deckle.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.state.settings)


async def get_mailer(connection: HTTPConnection) -> Mailer:
    return cast(Mailer, connection.state.mailer)


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    return cast(AsyncEngine, connection.state.engine)


SettingsDep = Annotated[Settings, Depends(get_settings)]
MailerDep = Annotated[Mailer, Depends(get_mailer)]
EngineDep = Annotated[AsyncEngine, Depends(get_engine)]


async def get_database(engine: EngineDep) -> AsyncIterator[AsyncSession]:
    async with open_database_session(engine) as database:
        yield database


# The function scope returns the connection to the pool before a slow client downloads the response.
DatabaseDep = Annotated[AsyncSession, Depends(get_database, scope="function")]
