from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from deckle.account.schemas import AccountSummary
from deckle.schemas import ApiModel

LowercaseEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: LowercaseEmail


class CodeResponse(ApiModel):
    expires_in_seconds: int
    resend_after_seconds: int


class SignInRequest(ApiModel):
    email: LowercaseEmail
    code: str = Field(pattern=r"^[0-9]{8}$")


class SignInResponse(ApiModel):
    token: str
    """Send as `Authorization: Bearer <token>`."""
    account: AccountSummary
