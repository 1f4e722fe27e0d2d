from uuid import UUID

from deckle.schemas import ApiModel


class AccountSummary(ApiModel):
    id: UUID
    """Changes if the account is deleted and created again. A cursor and a checkpoint belong to one id."""
    email: str
