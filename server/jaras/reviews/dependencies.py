from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser
from jaras.core.context import DatabaseSession
from jaras.core.errors import NotFoundError
from jaras.core.permissions import Permission
from jaras.reviews.models import Review


async def get_staff_review(review_id: UUID, user: CurrentUser, session: DatabaseSession) -> Review:
    review = await session.get(Review, review_id)
    if review is None:
        raise NotFoundError
    user.authorize_store(review.store_id, Permission.REVIEWS)
    return review


StaffReview = Annotated[Review, Depends(get_staff_review)]
