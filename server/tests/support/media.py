"""Factories for images and uploads."""

from io import BytesIO

from PIL import Image

from tests.support.client import read_json


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


JPEG_CONTENT = encode_image(Image.new("RGB", (64, 48), "red"), "JPEG")


def post_image(caller, purpose, content=JPEG_CONTENT, **fields):
    """Post `content` with the form `fields`. `storeId` defaults to the store of `caller`."""
    if not fields:
        fields = {"storeId": caller.store_id}
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return caller.request("POST", "/media", data={"purpose": purpose, **fields}, files=files)


def upload_image(caller, purpose, **fields):
    return read_json(post_image(caller, purpose, **fields))["url"]
