from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, WithJsonSchema

from jaras.core.schemas import Schema, Text
from jaras.media.models import MediaPurpose

# A `url` that `POST /media` returned. Check it with `require_uploads` before storing it.
MediaUrl = Annotated[Text, Field(min_length=1, max_length=200)]


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class UploadCreate(Schema):
    # Client generators need `format: binary` to type the field as a Blob.
    file: Annotated[UploadFile, WithJsonSchema({"type": "string", "format": "binary"})]
    purpose: MediaPurpose
    store_id: UUID | None = None
    order_id: UUID | None = None


class UploadRead(Schema):
    url: str
