from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from deckle.auth import rate_limits, sessions
from deckle.auth.errors import UnauthorizedError
from deckle.auth.tokens import Principal, decode_token
from deckle.dependencies import DatabaseDep, PoolDep, SettingsDep

bearer_scheme = HTTPBearer(scheme_name="sessionToken", bearerFormat="JWT", auto_error=False)


async def get_principal(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    database: DatabaseDep,
    settings: SettingsDep,
) -> Principal:
    if credentials is None:
        raise UnauthorizedError
    principal = decode_token(credentials.credentials, settings.jwt_secret)
    await sessions.verify_session(database, principal)
    return principal


async def enforce_ip_limit(request: Request, pool: PoolDep, settings: SettingsDep) -> None:
    async with pool.open_session() as database:
        await rate_limits.count_ip_request(database, settings, request.client.host if request.client else "unknown")


PrincipalDep = Annotated[Principal, Depends(get_principal)]
