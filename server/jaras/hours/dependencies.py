from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser
from jaras.auth.resources import load_store_resource
from jaras.core.context import DatabaseSession
from jaras.core.permissions import Permission
from jaras.hours.models import SpecialHours


async def lock_special_hours(
    special_hours_id: UUID, user: CurrentUser, session: DatabaseSession
) -> SpecialHours:
    return await load_store_resource(
        session, user, SpecialHours, special_hours_id, Permission.SETTINGS, for_update=True
    )


LockedSpecialHours = Annotated[SpecialHours, Depends(lock_special_hours)]
