from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from deckle.account.models import create_account_foreign_key
from deckle.database import CODE_POINT_TEXT, Base


class Record(Base):
    """The winning version of one library record."""

    __tablename__ = "records"
    __table_args__ = (UniqueConstraint("account_id", "sequence_number"),)

    account_id: Mapped[UUID] = mapped_column(create_account_foreign_key(), primary_key=True)
    # `id` precedes `type` in the primary key so that the index also serves lookups by id alone.
    id: Mapped[str] = mapped_column(CODE_POINT_TEXT, primary_key=True)
    type: Mapped[str] = mapped_column(CODE_POINT_TEXT, primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    change_id: Mapped[str] = mapped_column(CODE_POINT_TEXT)
    deleted: Mapped[bool]
    data: Mapped[dict[str, Any]] = mapped_column(JSONB)
    size_bytes: Mapped[int]


class Checkpoint(Base):
    """The random id of one push or cover upload. A restored database lacks the ids issued after its backup."""

    __tablename__ = "checkpoints"

    account_id: Mapped[UUID] = mapped_column(create_account_foreign_key(), primary_key=True)
    id: Mapped[str] = mapped_column(CODE_POINT_TEXT, primary_key=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
