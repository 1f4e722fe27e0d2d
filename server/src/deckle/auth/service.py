"""Sign-in with a one-time code."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckle.account.schemas import AccountSummary
from deckle.account.service import get_or_create_account
from deckle.auth.errors import CodeExpiredError, InvalidCodeError, TooManyAttemptsError
from deckle.auth.hashing import compute_hmac
from deckle.auth.models import SignInChallenge
from deckle.auth.rate_limits import reject_until
from deckle.auth.schemas import CodeResponse, SignInResponse
from deckle.auth.sessions import add_session
from deckle.auth.tokens import encode_token
from deckle.database import SessionPool
from deckle.mailer import Mailer, MailUnavailableError
from deckle.settings import Settings

CODE_DIGIT_COUNT = 8
CODE_LIFETIME = timedelta(minutes=10)
FAILURE_WINDOW = timedelta(days=1)

EMAIL_SUBJECT = "Your Deckle sign-in code"
EMAIL_BODY_TEMPLATE = """\
Your Deckle sign-in code is {code}.

It works once, within the next {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


async def send_code(pool: SessionPool, settings: Settings, mailer: Mailer, email: str) -> CodeResponse:
    """Store and email a new code. No database session is open during delivery, so slow SMTP cannot stall sync."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    code_hash = _hash_code(settings, email, code)
    async with pool.open_session() as database:
        await _store_code(database, settings, email, code_hash)

    body = EMAIL_BODY_TEMPLATE.format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    try:
        await mailer.send_message(recipient=email, subject=EMAIL_SUBJECT, body=body)
    except MailUnavailableError:
        async with pool.open_session() as database:
            await _discard_undelivered_code(database, email, code_hash)
        raise
    return CodeResponse(
        expires_in_seconds=int(CODE_LIFETIME.total_seconds()),
        resend_after_seconds=settings.code_resend_interval_seconds,
    )


async def sign_in(database: AsyncSession, settings: Settings, email: str, code: str) -> SignInResponse:
    challenge = await database.get(SignInChallenge, email, with_for_update=True)
    if challenge is None:
        raise CodeExpiredError
    _enforce_failure_limit(challenge, settings)
    if challenge.code_hash is None or _is_expired(challenge):
        raise CodeExpiredError
    if challenge.attempt_count >= settings.code_attempt_limit:
        raise TooManyAttemptsError

    if not hmac.compare_digest(challenge.code_hash, _hash_code(settings, email, code)):
        _count_failure(challenge)
        await database.commit()
        raise InvalidCodeError

    challenge.code_hash = None
    account = await get_or_create_account(database, email)
    principal = add_session(database, account.id)
    await database.commit()
    return SignInResponse(
        token=encode_token(principal, settings.jwt_secret), account=AccountSummary.model_validate(account)
    )


async def delete_expired_challenges(database: AsyncSession) -> None:
    now = datetime.now(UTC)
    await database.execute(
        delete(SignInChallenge).where(
            SignInChallenge.failure_window_ends_at < now,
            SignInChallenge.sent_at.is_(None) | (SignInChallenge.sent_at < now - CODE_LIFETIME),
        )
    )


async def _lock_or_create_challenge(database: AsyncSession, email: str) -> SignInChallenge:
    statement = insert(SignInChallenge).values(email=email, failure_window_ends_at=datetime.now(UTC))
    # The no-op update locks and returns an existing row.
    statement = statement.on_conflict_do_update(index_elements=[SignInChallenge.email], set_={"email": email})
    return (await database.scalars(statement.returning(SignInChallenge))).one()


async def _store_code(database: AsyncSession, settings: Settings, email: str, code_hash: str) -> None:
    challenge = await _lock_or_create_challenge(database, email)
    _enforce_failure_limit(challenge, settings)
    if challenge.sent_at is not None:
        reject_until(challenge.sent_at + timedelta(seconds=settings.code_resend_interval_seconds))

    challenge.code_hash = code_hash
    challenge.sent_at = datetime.now(UTC)
    challenge.attempt_count = 0
    await database.commit()


async def _discard_undelivered_code(database: AsyncSession, email: str, code_hash: str) -> None:
    """Clear the code and its resend interval, unless a concurrent request has replaced the code."""
    await database.execute(
        update(SignInChallenge)
        .where(SignInChallenge.email == email, SignInChallenge.code_hash == code_hash)
        .values(code_hash=None, sent_at=None)
    )
    await database.commit()


def _hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_hmac(settings.jwt_secret, "sign-in-code", email, code)


def _is_expired(challenge: SignInChallenge) -> bool:
    return challenge.sent_at is None or challenge.sent_at + CODE_LIFETIME <= datetime.now(UTC)


def _enforce_failure_limit(challenge: SignInChallenge, settings: Settings) -> None:
    if challenge.failure_count >= settings.email_daily_failure_limit:
        reject_until(challenge.failure_window_ends_at)


def _count_failure(challenge: SignInChallenge) -> None:
    now = datetime.now(UTC)
    if challenge.failure_window_ends_at <= now:
        challenge.failure_count = 0
        challenge.failure_window_ends_at = now + FAILURE_WINDOW
    challenge.failure_count += 1
    challenge.attempt_count += 1
