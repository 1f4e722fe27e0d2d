from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from deckle.database import CODE_POINT_TEXT, Base


class Edition(Base):
    """A book that the operator loaded. The small-press list is not stored here."""

    __tablename__ = "catalog_editions"
    __table_args__ = (Index(None, "search_vector", postgresql_using="gin"),)

    isbn13: Mapped[str] = mapped_column(CODE_POINT_TEXT, primary_key=True)
    title: Mapped[str]
    authors: Mapped[list[str]] = mapped_column(ARRAY(Text))
    publisher: Mapped[str | None]
    publication_year: Mapped[int | None]
    page_count: Mapped[int | None]
    genres: Mapped[list[str]] = mapped_column(ARRAY(Text))
    publisher_type: Mapped[str]
    title_key: Mapped[str] = mapped_column(CODE_POINT_TEXT, index=True, deferred=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
