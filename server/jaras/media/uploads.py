"""Acceptance of an upload. No database connection is held while its image is processed."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from jaras.auth.principals import Principal
from jaras.core.context import ServerContext
from jaras.core.errors import PayloadTooLargeError
from jaras.media.access import authorize_upload
from jaras.media.images import normalize_image
from jaras.media.models import MediaPurpose, Upload
from jaras.media.references import get_next_usage_check_time
from jaras.media.schemas import UploadCreate
from jaras.media.storage import create_image_url, write_image_files

MEGABYTE = 1024 * 1024
MAX_BYTES_BY_PURPOSE = {
    MediaPurpose.PRODUCT: 5 * MEGABYTE,
    MediaPurpose.LOGO: 5 * MEGABYTE,
    MediaPurpose.CHAT: 10 * MEGABYTE,
}

# Bounds the CPU time and the memory that decoded images take from a worker.
_IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def save_upload(context: ServerContext, principal: Principal, form: UploadCreate) -> str:
    """Store the image in `form` and return its URL."""
    async with context.database.open_transaction() as session:
        store_id = await authorize_upload(session, principal, form)
    max_bytes = MAX_BYTES_BY_PURPOSE[form.purpose]
    if (form.file.size or 0) > max_bytes:
        raise PayloadTooLargeError(max_bytes)
    loop = asyncio.get_running_loop()
    image = await loop.run_in_executor(_IMAGE_EXECUTOR, normalize_image, form.file.file)

    upload = Upload(
        url=create_image_url(form.purpose, image.extension),
        purpose=form.purpose,
        store_id=store_id,
        order_id=form.order_id if form.purpose is MediaPurpose.CHAT else None,
        usage_check_at=get_next_usage_check_time(),
    )
    # The row commits first, so the clean-up job also finds the files of an interrupted write.
    async with context.database.open_transaction() as session:
        session.add(upload)
    await asyncio.to_thread(write_image_files, context.settings.media_directory, upload.url, image)
    return upload.url
