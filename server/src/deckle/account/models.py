from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from deckle.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    last_sequence_number: Mapped[int] = mapped_column(BigInteger, server_default="0")
    last_checkpoint_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


def create_account_foreign_key() -> ForeignKey:
    """Return the foreign key that deletes a row together with its account."""
    return ForeignKey(Account.id, ondelete="CASCADE")
