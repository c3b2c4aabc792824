import re
from typing import Annotated

from fastapi import Depends

from jaras.auth.dependencies import BearerCredentials, get_principal
from jaras.auth.principals import Principal
from jaras.core.context import Context
from jaras.core.errors import NotFoundError

_FILE_NAME = re.compile(r"[0-9a-f]{32}\.(jpg|png)")


async def authenticate_uploader(credentials: BearerCredentials, context: Context) -> Principal:
    """Authenticate in a short transaction, so that queued uploads cannot exhaust the pool."""
    async with context.database.open_transaction() as session:
        return await get_principal(credentials, session, context)


async def validate_file_name(file_name: str) -> str:
    if not _FILE_NAME.fullmatch(file_name):
        raise NotFoundError
    return file_name


Uploader = Annotated[Principal, Depends(authenticate_uploader)]
ImageFileName = Annotated[str, Depends(validate_file_name)]
