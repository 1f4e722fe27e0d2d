from deckle.errors import ApiError


class CoverNotFoundError(ApiError):
    status_code = 404
    code = "cover_not_found"
    default_message = "The account has no such cover. Another device may still upload it, so retry later."


class CoverHashMismatchError(ApiError):
    status_code = 400
    code = "cover_hash_mismatch"
    default_message = "The SHA-256 of file differs from hash."


class UnsupportedCoverTypeError(ApiError):
    status_code = 415
    code = "unsupported_cover_type"
    default_message = "The file is not a JPEG image."


class MediaUnavailableError(ApiError):
    status_code = 503
    code = "media_unavailable"
    default_message = "The media directory is full or not writable. Retry later."
