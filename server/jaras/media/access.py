"""Who may upload an image, and who may read a chat photo."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import CustomerPrincipal, Principal
from jaras.core.errors import ForbiddenError, InvalidInputError
from jaras.core.permissions import Permission
from jaras.media.models import MediaPurpose
from jaras.media.schemas import UploadCreate

_PERMISSION_BY_PURPOSE = {
    MediaPurpose.PRODUCT: Permission.PRODUCTS,
    MediaPurpose.LOGO: Permission.SETTINGS,
}


async def authorize_upload(session: AsyncSession, principal: Principal, form: UploadCreate) -> UUID:
    """Return the id of the store that will own the upload."""
    if form.purpose not in _PERMISSION_BY_PURPOSE:
        raise InvalidInputError({"purpose": "must be product or logo"})
    if isinstance(principal, CustomerPrincipal):
        raise ForbiddenError("A customer token allows only purpose chat")
    if form.store_id is None:
        raise InvalidInputError({"storeId": f"is required for purpose {form.purpose}"})
    return principal.authorize_store(form.store_id, _PERMISSION_BY_PURPOSE[form.purpose]).store_id
