from enum import IntEnum
from typing import Literal

from deckle.schemas import ApiModel


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    token: str


class ServerMessage(ApiModel):
    type: Literal["ready", "pull"]


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    AUTHENTICATION_TIMEOUT = 4408
