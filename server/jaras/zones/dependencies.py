from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser
from jaras.auth.resources import load_store_resource
from jaras.core.context import DatabaseSession
from jaras.core.permissions import Permission
from jaras.zones.models import DeliveryZone


async def lock_zone(zone_id: UUID, user: CurrentUser, session: DatabaseSession) -> DeliveryZone:
    return await load_store_resource(
        session, user, DeliveryZone, zone_id, Permission.SETTINGS, for_update=True
    )


LockedZone = Annotated[DeliveryZone, Depends(lock_zone)]
