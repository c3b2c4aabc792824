"""The authenticated callers of the API, and what each may access."""

from dataclasses import dataclass
from uuid import UUID

from jaras.core.errors import ForbiddenError, NotFoundError
from jaras.core.language import Language
from jaras.core.permissions import Permission, Role


@dataclass(frozen=True)
class Member:
    """A user's access to one store."""

    user_id: UUID
    store_id: UUID
    role: Role
    permissions: frozenset[Permission]
    store_timezone: str

    def require_permission(self, *alternatives: Permission) -> None:
        if self.permissions.isdisjoint(alternatives):
            raise ForbiddenError(f"Requires the permission {' or '.join(alternatives)}")

    def require_ownership(self) -> None:
        if self.role is not Role.OWNER:
            raise ForbiddenError("Requires the role owner")


@dataclass(frozen=True)
class UserPrincipal:
    id: UUID
    session_id: UUID
    language: Language
    members_by_store_id: dict[UUID, Member]

    def authorize_store(self, store_id: UUID, *alternatives: Permission) -> Member:
        """Raise 404 for a non-member, and 403 for a member with none of `alternatives`."""
        member = self.members_by_store_id.get(store_id)
        if member is None:
            raise NotFoundError
        if alternatives:
            member.require_permission(*alternatives)
        return member


@dataclass(frozen=True)
class CustomerPrincipal:
    id: UUID


Principal = UserPrincipal | CustomerPrincipal
