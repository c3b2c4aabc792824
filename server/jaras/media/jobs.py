"""Deletion of the uploads that no product, logo or message uses."""

import asyncio
from collections.abc import Sequence

from sqlalchemy import delete, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.catalog.models import Product
from jaras.chat.models import Message
from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.scheduler import Job
from jaras.media.models import Upload
from jaras.media.storage import delete_image_files
from jaras.stores.models import Store

BATCH_SIZE = 200


async def delete_unused_uploads(context: ServerContext) -> None:
    while True:
        async with context.database.open_transaction() as session:
            uploads = await _claim_due_uploads(session)
            if not uploads:
                return
            deleted_urls = await _delete_unused_rows(session, uploads)
        await asyncio.to_thread(delete_image_files, context.settings.media_directory, deleted_urls)


async def _claim_due_uploads(session: AsyncSession) -> Sequence[Upload]:
    uploads = await session.scalars(
        select(Upload)
        .where(Upload.usage_check_at <= get_current_time())
        .order_by(Upload.usage_check_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return uploads.all()


async def _delete_unused_rows(session: AsyncSession, uploads: Sequence[Upload]) -> list[str]:
    """Delete those of `uploads` that nothing uses, and return their URLs."""
    used_urls = await _load_used_urls(session, uploads)
    unused_urls = []
    for upload in uploads:
        if upload.url not in used_urls:
            unused_urls.append(upload.url)
        else:
            # `release_uploads` schedules the next check when a product or store drops the image.
            upload.usage_check_at = None
    await session.execute(delete(Upload).where(Upload.url.in_(unused_urls)))
    return unused_urls


async def _load_used_urls(session: AsyncSession, uploads: Sequence[Upload]) -> set[str]:
    urls = [upload.url for upload in uploads]
    store_ids = {upload.store_id for upload in uploads}
    order_ids = {upload.order_id for upload in uploads if upload.order_id is not None}
    statement = union_all(
        select(func.unnest(Product.image_urls)).where(
            Product.store_id.in_(store_ids), Product.image_urls.overlap(urls)
        ),
        select(Store.logo_url).where(Store.id.in_(store_ids), Store.logo_url.in_(urls)),
        select(Message.image_url).where(
            Message.order_id.in_(order_ids), Message.image_url.in_(urls)
        ),
    )
    return set(await session.scalars(statement))


MEDIA_JOBS = [Job(delete_unused_uploads, interval_seconds=600)]
