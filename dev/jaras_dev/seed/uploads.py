"""The seed's pictures, stored the way that the server stores an upload."""

from io import BytesIO
from pathlib import Path
from uuid import UUID

from jaras.media.images import normalize_image
from jaras.media.models import MediaPurpose, Upload
from jaras.media.storage import create_image_url, write_image_files
from jaras_dev.seed.context import SeedContext

PICTURE_DIRECTORY = Path(__file__).with_name("pictures")


def upload_picture(
    seed: SeedContext,
    slug: str,
    purpose: MediaPurpose,
    store_id: UUID,
    order_id: UUID | None = None,
) -> str:
    """Store `pictures/{slug}.png` and return its URL."""
    image = normalize_image(BytesIO((PICTURE_DIRECTORY / f"{slug}.png").read_bytes()))
    url = create_image_url(purpose, image.extension)
    write_image_files(seed.settings.media_directory, url, image)
    seed.session.add(Upload(url=url, purpose=purpose, store_id=store_id, order_id=order_id))
    return url
