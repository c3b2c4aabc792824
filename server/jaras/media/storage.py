"""The image files under MEDIA_DIRECTORY. The functions that write or delete block."""

from collections.abc import Iterable
from pathlib import Path, PurePosixPath
from uuid import uuid4

from jaras.media.images import EncodedImage
from jaras.media.models import MediaPurpose
from jaras.media.schemas import ImageSize

PUBLIC_URL_PREFIX = "/media/public"
CHAT_URL_PREFIX = "/media/chat"


def create_image_url(purpose: MediaPurpose, extension: str) -> str:
    prefix = CHAT_URL_PREFIX if purpose is MediaPurpose.CHAT else PUBLIC_URL_PREFIX
    return f"{prefix}/{uuid4().hex}.{extension}"


def get_relative_path(url: str, size: ImageSize) -> Path:
    """Map `/media/chat/ab12.jpg` to `images/chat/ab/full-ab12.jpg`."""
    url_path = PurePosixPath(url)
    return Path("images", url_path.parent.name, url_path.name[:2], f"{size}-{url_path.name}")


def write_image_files(media_directory: Path, url: str, image: EncodedImage) -> None:
    for size, content in image.content_by_size.items():
        path = media_directory / get_relative_path(url, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)


def delete_image_files(media_directory: Path, urls: Iterable[str]) -> None:
    for url in urls:
        for size in ImageSize:
            (media_directory / get_relative_path(url, size)).unlink(missing_ok=True)
