"""The calls that accompany storing or dropping the URL of an upload."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.media.errors import UnknownUploadError
from jaras.media.models import MediaPurpose, Upload

UNUSED_UPLOAD_RETENTION = timedelta(days=1)

_FIELD_NAMES = {
    MediaPurpose.PRODUCT: "imageUrls",
    MediaPurpose.LOGO: "logoUrl",
    MediaPurpose.CHAT: "imageUrl",
}


def get_next_usage_check_time() -> datetime:
    return get_current_time() + UNUSED_UPLOAD_RETENTION


async def require_uploads(
    session: AsyncSession,
    urls: Collection[str],
    purpose: MediaPurpose,
    store_id: UUID,
    order_id: UUID | None = None,
) -> None:
    """Raise 422 unless each of `urls` is an upload with this `purpose`, `store_id` and `order_id`.

    The rows stay locked until commit, so the clean-up job cannot delete them meanwhile.
    """
    if not urls:
        return
    known_urls = await session.scalars(
        select(Upload.url)
        .where(Upload.url.in_(urls))
        .filter_by(purpose=purpose, store_id=store_id, order_id=order_id)
        .with_for_update(read=True, key_share=True)
    )
    if unknown_urls := sorted(set(urls) - set(known_urls)):
        scope = "store" if order_id is None else "order"
        problem = f"not a {purpose} upload of this {scope}: {', '.join(unknown_urls)}"
        raise UnknownUploadError({_FIELD_NAMES[purpose]: problem})


async def release_uploads(session: AsyncSession, urls: Collection[str]) -> None:
    """Have the clean-up job check `urls` again, because a reference to each was dropped."""
    if urls:
        await session.execute(
            update(Upload)
            .where(Upload.url.in_(urls))
            .values(usage_check_at=get_next_usage_check_time())
        )
