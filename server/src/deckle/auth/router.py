from fastapi import APIRouter, Depends, status

from deckle.auth import service, sessions
from deckle.auth.dependencies import PrincipalDep, enforce_ip_limit
from deckle.auth.errors import (
    CodeExpiredError,
    InvalidCodeError,
    RateLimitedError,
    TooManyAttemptsError,
    UnauthorizedError,
)
from deckle.auth.schemas import CodeRequest, CodeResponse, SignInRequest, SignInResponse
from deckle.dependencies import DatabaseDep, MailerDep, PoolDep, SettingsDep
from deckle.errors import DatabaseUnavailableError, InvalidRequestError, PayloadTooLargeError, describe_errors
from deckle.mailer import MailUnavailableError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code",
    operation_id="requestCode",
    dependencies=[Depends(enforce_ip_limit)],
    responses=describe_errors(
        PayloadTooLargeError, InvalidRequestError, RateLimitedError, MailUnavailableError, DatabaseUnavailableError
    ),
)
async def request_code(body: CodeRequest, pool: PoolDep, settings: SettingsDep, mailer: MailerDep) -> CodeResponse:
    """Email a one-time code and invalidate the previous one. Known and unknown addresses get the same response."""
    return await service.send_code(pool, settings, mailer, body.email)


@router.post(
    "/session",
    operation_id="signIn",
    dependencies=[Depends(enforce_ip_limit)],
    responses=describe_errors(
        InvalidCodeError,
        CodeExpiredError,
        PayloadTooLargeError,
        InvalidRequestError,
        TooManyAttemptsError,
        RateLimitedError,
    ),
)
async def sign_in(body: SignInRequest, database: DatabaseDep, settings: SettingsDep) -> SignInResponse:
    """Exchange a one-time code for a session token. The first sign-in creates the account."""
    return await service.sign_in(database, settings, body.email, body.code)


@router.delete(
    "/session",
    operation_id="signOut",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(UnauthorizedError),
)
async def sign_out(principal: PrincipalDep, database: DatabaseDep) -> None:
    """Revoke the caller's token. The account's library and its other sessions are unchanged."""
    await sessions.revoke_session(database, principal)
