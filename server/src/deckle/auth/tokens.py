from dataclasses import dataclass
from uuid import UUID

import jwt
from pydantic import SecretStr

from deckle.auth.errors import UnauthorizedError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class Principal:
    """The account and the session that a token identifies."""

    account_id: UUID
    session_id: UUID


def encode_token(principal: Principal, secret: SecretStr) -> str:
    """Sign a token. It has no `exp` claim, because the session row holds an expiry that each use extends."""
    claims = {"sub": str(principal.account_id), "sid": str(principal.session_id)}
    return jwt.encode(claims, _load_key(secret), ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> Principal:
    """Verify the signature of `token`. The caller must still verify that its session exists."""
    try:
        claims = jwt.decode(token, _load_key(secret), [ALGORITHM], options={"require": ["sub", "sid"]})
        return Principal(account_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError from error


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)
