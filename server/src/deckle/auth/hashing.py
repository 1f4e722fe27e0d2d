import hmac

from pydantic import SecretStr


def compute_hmac(secret: SecretStr, purpose: str, *values: str) -> str:
    """Return a keyed hash of `values`. `purpose` separates it from the other uses of `secret`."""
    message = "\0".join((purpose, *values)).encode()
    return hmac.new(secret.get_secret_value().encode(), message, "sha256").hexdigest()
