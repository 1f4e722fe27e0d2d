from deckle.errors import ApiError


class BookNotFoundError(ApiError):
    status_code = 404
    code = "book_not_found"
    default_message = "The catalog has no book with this ISBN."
