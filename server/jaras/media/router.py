from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles

from jaras.auth.dependencies import CurrentPrincipal
from jaras.core.context import Context, DatabaseSession, get_context
from jaras.media.access import authorize_chat_photo
from jaras.media.dependencies import ImageFileName, Uploader
from jaras.media.schemas import ImageSize, UploadCreate, UploadRead
from jaras.media.storage import CHAT_URL_PREFIX, PUBLIC_URL_PREFIX, get_relative_path
from jaras.media.uploads import save_upload

# The content at a URL never changes.
_PUBLIC_CACHE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}
_PRIVATE_CACHE_HEADERS = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}

router = APIRouter(tags=["media"])


@router.post("/media")
async def upload_image(
    form: Annotated[UploadCreate, Form(media_type="multipart/form-data")],
    principal: Uploader,
    context: Context,
) -> UploadRead:
    """Store a JPEG or PNG upright, at most 1600 px a side and without metadata.

    Purpose `chat` needs `orderId` and takes 10 MB; the others need `storeId` and take 5 MB.
    An upload that no product, logo or message uses is deleted after a day.
    """
    return UploadRead(url=await save_upload(context, principal, form))


@router.get(PUBLIC_URL_PREFIX + "/{file_name}", response_class=FileResponse)
async def get_public_image(
    file_name: ImageFileName, request: Request, size: ImageSize = ImageSize.FULL
) -> Response:
    """Serve a product image or a logo to anyone."""
    url = f"{PUBLIC_URL_PREFIX}/{file_name}"
    return await _create_image_response(request, url, size, _PUBLIC_CACHE_HEADERS)


@router.get(CHAT_URL_PREFIX + "/{file_name}", response_class=FileResponse)
async def get_chat_photo(
    principal: CurrentPrincipal,
    file_name: ImageFileName,
    request: Request,
    session: DatabaseSession,
    size: ImageSize = ImageSize.FULL,
) -> Response:
    """Serve a chat photo to the order's customer and to members with `orders`."""
    url = f"{CHAT_URL_PREFIX}/{file_name}"
    await authorize_chat_photo(session, principal, url)
    return await _create_image_response(request, url, size, _PRIVATE_CACHE_HEADERS)


async def _create_image_response(
    request: Request, url: str, size: ImageSize, cache_headers: dict[str, str]
) -> Response:
    context = await get_context(request)
    # StaticFiles adds the 404 and 304 responses that FileResponse lacks.
    files = StaticFiles(directory=context.settings.media_directory, check_dir=False)
    response = await files.get_response(str(get_relative_path(url, size)), request.scope)
    response.headers.update(cache_headers | {"X-Content-Type-Options": "nosniff"})
    return response
