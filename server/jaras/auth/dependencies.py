"""Route dependencies that authenticate the caller and check store access."""

import secrets
from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from jaras.auth.principals import CustomerPrincipal, Member, Principal, UserPrincipal
from jaras.auth.sessions import authenticate_token
from jaras.core.context import Context, DatabaseSession
from jaras.core.errors import UnauthenticatedError
from jaras.core.permissions import Permission

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_principal(
    credentials: BearerCredentials, session: DatabaseSession, context: Context
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    return await authenticate_token(session, context.settings, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_user(principal: CurrentPrincipal) -> UserPrincipal:
    if not isinstance(principal, UserPrincipal):
        raise UnauthenticatedError("Requires a staff token")
    return principal


async def get_customer(principal: CurrentPrincipal) -> CustomerPrincipal:
    if not isinstance(principal, CustomerPrincipal):
        raise UnauthenticatedError("Requires a customer token")
    return principal


CurrentUser = Annotated[UserPrincipal, Depends(get_user)]
CurrentCustomer = Annotated[CustomerPrincipal, Depends(get_customer)]


async def require_marketplace_key(credentials: BearerCredentials, context: Context) -> None:
    expected = context.settings.marketplace_api_key.get_secret_value().encode()
    if not credentials or not secrets.compare_digest(credentials.credentials.encode(), expected):
        raise UnauthenticatedError("Requires the marketplace API key")


def require_member(*alternatives: Permission) -> Callable[..., Awaitable[Member]]:
    """Create a dependency that authorizes the `store_id` path parameter."""

    async def get_member(store_id: UUID, user: CurrentUser) -> Member:
        return user.authorize_store(store_id, *alternatives)

    return get_member


async def get_owner(store_id: UUID, user: CurrentUser) -> Member:
    member = user.authorize_store(store_id)
    member.require_ownership()
    return member


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unix-socket"


StoreMember = Annotated[Member, Depends(require_member())]
OrdersMember = Annotated[Member, Depends(require_member(Permission.ORDERS))]
ProductsMember = Annotated[Member, Depends(require_member(Permission.PRODUCTS))]
SettingsMember = Annotated[Member, Depends(require_member(Permission.SETTINGS))]
FinanceMember = Annotated[Member, Depends(require_member(Permission.FINANCE))]
ReviewsMember = Annotated[Member, Depends(require_member(Permission.REVIEWS))]
StoreOwner = Annotated[Member, Depends(get_owner)]
ClientAddress = Annotated[str, Depends(get_client_address)]
