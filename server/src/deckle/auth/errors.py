from deckle.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    default_message = "The bearer token is missing, invalid, expired or revoked."


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    default_message = "The code is not the newest one sent to the address."


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"
    default_message = "The address has no active code: it expired, was used or was never requested."


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"
    default_message = "The code reached its limit of failed attempts. Request a new code."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    default_message = "The email address or IP address reached a rate limit. Wait for retryAfterSeconds."
