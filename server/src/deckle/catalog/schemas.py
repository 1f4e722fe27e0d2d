from typing import Annotated, Literal

from pydantic import AfterValidator

from deckle.catalog.isbn import parse_isbn
from deckle.schemas import ApiModel

PublisherType = Literal["big", "indie", "unknown"]


def validate_isbn(text: str) -> str:
    isbn13 = parse_isbn(text)
    if isbn13 is None:
        raise ValueError("must be an ISBN with a valid check digit")
    return isbn13


Isbn13 = Annotated[str, AfterValidator(validate_isbn)]


class CatalogBook(ApiModel):
    isbn13: str
    title: str
    authors: list[str]
    publisher: str | None
    publication_year: int | None
    page_count: int | None
    genres: list[str]
    publisher_type: PublisherType


class CatalogBookList(ApiModel):
    books: list[CatalogBook]
