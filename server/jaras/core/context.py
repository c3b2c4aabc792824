"""The resources of one worker, and the dependencies that hand them to routes."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.database import Database
from jaras.core.senders import MailSender, PushSender
from jaras.core.settings import Settings


@dataclass(frozen=True)
class ServerContext:
    settings: Settings
    database: Database
    # None when the operator has not configured the service.
    push_sender: PushSender | None
    mail_sender: MailSender | None


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    database = (await get_context(request)).database
    is_read = request.method == "GET"
    async with database.open_read_session() if is_read else database.open_transaction() as session:
        yield session


Context = Annotated[ServerContext, Depends(get_context)]
# scope="function" commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
