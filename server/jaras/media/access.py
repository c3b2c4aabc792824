"""Who may upload an image, and who may read a chat photo."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import CustomerPrincipal, Principal
from jaras.core.errors import ForbiddenError, InvalidInputError
from jaras.core.permissions import Permission
from jaras.media.models import MediaPurpose, Upload
from jaras.media.schemas import UploadCreate
from jaras.orders.access import authorize_order
from jaras.orders.models import Order

_PERMISSION_BY_PURPOSE = {
    MediaPurpose.PRODUCT: Permission.PRODUCTS,
    MediaPurpose.LOGO: Permission.SETTINGS,
}


async def authorize_upload(session: AsyncSession, principal: Principal, form: UploadCreate) -> UUID:
    """Return the id of the store that will own the upload."""
    if form.purpose is MediaPurpose.CHAT:
        if form.order_id is None:
            raise InvalidInputError({"orderId": "is required for purpose chat"})
        return authorize_order(principal, await session.get(Order, form.order_id)).store_id
    if isinstance(principal, CustomerPrincipal):
        raise ForbiddenError("A customer token allows only purpose chat")
    if form.store_id is None:
        raise InvalidInputError({"storeId": f"is required for purpose {form.purpose}"})
    return principal.authorize_store(form.store_id, _PERMISSION_BY_PURPOSE[form.purpose]).store_id


async def authorize_chat_photo(session: AsyncSession, principal: Principal, url: str) -> None:
    order = await session.scalar(select(Order).join(Upload).where(Upload.url == url))
    authorize_order(principal, order)
