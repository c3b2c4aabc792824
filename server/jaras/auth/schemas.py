import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from jaras.core.language import Language
from jaras.core.permissions import Permission, Role
from jaras.core.schemas import OMITTED, TYPED_INPUT, Schema, Text

_CODE_SEPARATORS = re.compile(r"[\s\u2010-\u2015-]")


def _normalize_code(code: str) -> str:
    return _CODE_SEPARATORS.sub("", code).upper()


# An invite or reset code, in any case, with any digits, spaces and dashes.
TypedCode = Annotated[
    Text, Field(min_length=1, max_length=32), AfterValidator(_normalize_code), TYPED_INPUT
]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower), TYPED_INPUT]
Password = Annotated[str, Field(min_length=1, max_length=128)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]
DisplayName = Annotated[Text, Field(min_length=1, max_length=80)]


class Credentials(Schema):
    email: Email
    password: Password


class Registration(Schema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    language: Language = Language.ENGLISH


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class ResetCodeRequest(Schema):
    email: Email


class PasswordReset(Schema):
    email: Email
    code: TypedCode
    new_password: NewPassword


class AccountDeletion(Schema):
    password: Password


class SessionToken(Schema):
    token: str


class UserRead(Schema):
    id: UUID
    email: str
    display_name: str
    language: Language
    created_at: datetime


class UserUpdate(Schema):
    display_name: DisplayName = OMITTED
    language: Language = OMITTED


class AccountMembership(Schema):
    id: UUID
    store_id: UUID
    user_id: UUID
    role: Role
    permissions: list[Permission]
    created_at: datetime
    store_name: str
    store_logo_url: str | None
    store_currency: str
    store_timezone: str


class Account(Schema):
    user: UserRead
    memberships: list[AccountMembership]
