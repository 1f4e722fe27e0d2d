from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from deckle.account.models import create_account_foreign_key
from deckle.database import CODE_POINT_TEXT, Base


class Cover(Base):
    """One uploaded file.

    The hash is part of the key because two devices can replace a cover concurrently, and the last upload is not
    necessarily the one that the winning book record references.
    """

    __tablename__ = "covers"

    account_id: Mapped[UUID] = mapped_column(create_account_foreign_key(), primary_key=True)
    book_id: Mapped[str] = mapped_column(CODE_POINT_TEXT, primary_key=True)
    content_hash: Mapped[str] = mapped_column(primary_key=True)
    uploaded_at: Mapped[datetime] = mapped_column(server_default=func.now())
