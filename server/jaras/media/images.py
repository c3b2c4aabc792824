"""Re-encoding of an uploaded image: upright, in sRGB, bounded in size and without metadata."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from math import ceil
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms

from jaras.media.errors import ImageResolutionTooHighError, InvalidImageError
from jaras.media.schemas import ImageSize

MAX_MEGAPIXELS = 64
MAX_SIDE_PIXELS = 1600
THUMBNAIL_SIDE_PIXELS = 320
JPEG_QUALITY = 85

_DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, struct.error)
# By EXIF orientation. `ImageOps.exif_transpose` also rewrites the other tags, which can raise.
_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class EncodedImage:
    extension: str
    content_by_size: dict[ImageSize, bytes]


def normalize_image(file: BinaryIO) -> EncodedImage:
    """Encode `file` in each size: as PNG if it has transparent pixels, otherwise as JPEG."""
    source = _decode_image(file)
    image = _convert_to_8_bit(source)
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    image = _convert_to_srgb(image, source.info.get("icc_profile"))
    # Malformed EXIF data does not invalidate the pixels.
    with suppress(KeyError, *_DECODING_ERRORS):
        image = image.transpose(_TRANSPOSITIONS[source.getexif()[ExifTags.Base.Orientation]])
    image.info.clear()

    extension, image_format = ("png", "PNG") if image.mode == "RGBA" else ("jpg", "JPEG")
    content_by_size = {ImageSize.FULL: _encode_image(image, image_format)}
    image.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    content_by_size[ImageSize.THUMBNAIL] = _encode_image(image, image_format)
    return EncodedImage(extension, content_by_size)


def _decode_image(file: BinaryIO) -> Image.Image:
    try:
        # The JPEG decoder also opens multi-picture files, at their first picture.
        image = Image.open(file, formats=["JPEG", "PNG"])
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # A large JPEG decodes directly at a fraction of its size.
        scale = MAX_SIDE_PIXELS / max(image.size)
        image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
        image.load()
    except Image.DecompressionBombError:
        raise ImageResolutionTooHighError(
            {"file": f"must have at most {MAX_MEGAPIXELS} megapixels"}
        ) from None
    except _DECODING_ERRORS:
        raise InvalidImageError({"file": "must be a complete JPEG or PNG image"}) from None
    return image


def _convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return `image` in mode L, LA, RGB, RGBA or CMYK, which Pillow resamples smoothly."""
    if image.mode == "I;16":
        # `convert` alone clips each value above 255 to white.
        samples, levels = image.convert("I"), range(2**16)
        grey = samples.point([level >> 8 for level in levels], "L")
        if (transparent_level := grey.info.pop("transparency", None)) is not None:
            alpha_table = [0 if level == transparent_level else 255 for level in levels]
            grey.putalpha(samples.point(alpha_table, "L"))
        return grey
    if image.mode in {"LA", "RGBA", "CMYK"}:
        return image
    color_mode = "L" if image.mode in {"1", "L"} else "RGB"
    mode = f"{color_mode}A" if image.has_transparency_data else color_mode
    return image if image.mode == mode else image.convert(mode)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Return `image` in mode RGBA if it has transparent pixels, otherwise in mode RGB."""
    result = image.convert("RGB")
    if icc_profile:
        # Stripping a profile without applying it shifts the colors. Viewers ignore a malformed one.
        with suppress(ImageCms.PyCMSError):
            color_mode = image.mode.removesuffix("A")
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), color_mode, "RGB"
            )
            result = transform.apply(image.convert(color_mode))
    if image.mode.endswith("A") and image.getchannel("A").getextrema() != (255, 255):
        result.putalpha(image.getchannel("A"))
    return result


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=JPEG_QUALITY)
    return buffer.getvalue()
