from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser
from jaras.core.context import DatabaseSession
from jaras.core.errors import NotFoundError
from jaras.core.permissions import Permission
from jaras.hours.models import SpecialHours


async def lock_special_hours(
    special_hours_id: UUID, user: CurrentUser, session: DatabaseSession
) -> SpecialHours:
    special_hours = await session.get(SpecialHours, special_hours_id, with_for_update=True)
    if special_hours is None:
        raise NotFoundError
    user.authorize_store(special_hours.store_id, Permission.SETTINGS)
    return special_hours


LockedSpecialHours = Annotated[SpecialHours, Depends(lock_special_hours)]
