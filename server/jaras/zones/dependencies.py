from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser
from jaras.core.context import DatabaseSession
from jaras.core.errors import NotFoundError
from jaras.core.permissions import Permission
from jaras.zones.models import DeliveryZone


async def lock_zone(zone_id: UUID, user: CurrentUser, session: DatabaseSession) -> DeliveryZone:
    zone = await session.get(DeliveryZone, zone_id, with_for_update=True)
    if zone is None:
        raise NotFoundError
    user.authorize_store(zone.store_id, Permission.SETTINGS)
    return zone


LockedZone = Annotated[DeliveryZone, Depends(lock_zone)]
