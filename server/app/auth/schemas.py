from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, Field

from app.schemas import Name, Schema

MAX_PASSWORD_LENGTH = 128


def normalize_email(text: str) -> str:
    # test_environment only admits the reserved .test domain, which staging servers use.
    address = validate_email(
        text.strip(), allow_smtputf8=False, check_deliverability=False, test_environment=True
    )
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Password = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]


class RegisterRequest(Schema):
    email: Email
    password: Password
    display_name: Name


class MagicLinkRequest(Schema):
    email: Email


class VerifyTokenRequest(Schema):
    token: str = Field(min_length=1, max_length=200)


class VerifyCodeRequest(Schema):
    email: Email
    verification_code: str = Field(min_length=1, max_length=20)


class AccountUpdate(Schema):
    display_name: Name


class PasswordUpdate(Schema):
    password: Password


class Account(Schema):
    id: UUID
    email: str
    email_confirmed: bool
    display_name: str


class TokenResponse(BaseModel):
    """An OAuth2 token response, whose field names RFC 6749 fixes."""

    access_token: str
    token_type: Literal["bearer"]
    expires_in: int
    user: Account
