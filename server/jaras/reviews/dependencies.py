from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser
from jaras.auth.resources import load_store_resource
from jaras.core.context import DatabaseSession
from jaras.core.permissions import Permission
from jaras.reviews.models import Review


async def get_staff_review(review_id: UUID, user: CurrentUser, session: DatabaseSession) -> Review:
    return await load_store_resource(session, user, Review, review_id, Permission.REVIEWS)


StaffReview = Annotated[Review, Depends(get_staff_review)]
