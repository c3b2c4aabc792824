from fastapi import APIRouter
from sqlalchemy import select

from jaras import __version__
from jaras.core.context import DatabaseSession
from jaras.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    version: str


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answer 200 while the database answers, otherwise 503."""
    await session.execute(select(1))
    return Health(version=__version__)
