from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from deckle.account.models import create_account_foreign_key
from deckle.database import Base


class SignInChallenge(Base):
    """The current one-time code and the rate-limit counters of an email address, which may have no account."""

    __tablename__ = "sign_in_challenges"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    failure_count: Mapped[int] = mapped_column(server_default="0")
    failure_window_ends_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(create_account_foreign_key(), index=True)
    expires_at: Mapped[datetime]


class IpRequestCounter(Base):
    __tablename__ = "ip_request_counters"

    network_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    window_ends_at: Mapped[datetime]
