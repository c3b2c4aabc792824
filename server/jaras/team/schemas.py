from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from jaras.auth.schemas import DisplayName, Email, Password, SessionToken, TypedCode
from jaras.core.events import Frame
from jaras.core.idempotency import CreateRequest
from jaras.core.language import Language
from jaras.core.pagination import Page
from jaras.core.permissions import Permission, Role
from jaras.core.schemas import Schema

DEFAULT_PERMISSIONS = [Permission.ORDERS, Permission.PRODUCTS, Permission.REVIEWS]


def _normalize_permissions(permissions: list[Permission]) -> list[Permission]:
    return [permission for permission in Permission if permission in permissions]


# Without duplicates, in the order of `Permission`.
PermissionList = Annotated[
    list[Permission], Field(max_length=20), AfterValidator(_normalize_permissions)
]


class InviteCreate(CreateRequest):
    permissions: PermissionList = DEFAULT_PERMISSIONS
    email: Email | None = None


class InviteRecipient(Schema):
    email: Email


class InviteRead(Schema):
    id: UUID
    code: str
    store_id: UUID
    permissions: list[Permission]
    email: str | None
    created_at: datetime
    expires_at: datetime
    used_by: UUID | None


class InvitePage(Page[InviteRead]):
    pass


class InviteRedemption(Schema):
    code: TypedCode
    email: Email | None = None
    password: Password | None = None
    display_name: DisplayName | None = None
    language: Language = Language.ENGLISH


class RedeemedInvite(SessionToken):
    store_id: UUID


class MembershipRead(Schema):
    id: UUID
    store_id: UUID
    user_id: UUID
    display_name: str
    email: str
    role: Role
    permissions: list[Permission]
    created_at: datetime


class MembershipPage(Page[MembershipRead]):
    pass


class MembershipUpdate(Schema):
    permissions: PermissionList


class TeamChange(Schema):
    store_id: UUID


class TeamUpdatedFrame(Frame):
    """To the owner: a member joined, left or changed; the client refetches members and invites."""

    type: Literal["team.updated"] = "team.updated"
    data: TeamChange
