"""The application factory: `uvicorn jaras.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import httpx
import structlog
from fastapi import FastAPI

from jaras.api import create_api
from jaras.auth.jobs import AUTH_JOBS
from jaras.catalog.jobs import CATALOG_JOBS
from jaras.core.context import ServerContext
from jaras.core.database import Database
from jaras.core.logs import configure_logging
from jaras.core.scheduler import run_scheduler
from jaras.core.senders import MailSender, PushSender
from jaras.core.settings import Settings, load_settings
from jaras.core.smtp import SmtpMailSender
from jaras.finance.jobs import FINANCE_JOBS
from jaras.media.jobs import MEDIA_JOBS
from jaras.notifications.gorush import GorushPushSender
from jaras.notifications.jobs import NOTIFICATIONS_JOBS
from jaras.orders.jobs import ORDERS_JOBS
from jaras.realtime.hub import Hub
from jaras.realtime.listener import run_listener
from jaras.team.jobs import TEAM_JOBS

JOBS = [
    *AUTH_JOBS,
    *CATALOG_JOBS,
    *FINANCE_JOBS,
    *MEDIA_JOBS,
    *NOTIFICATIONS_JOBS,
    *ORDERS_JOBS,
    *TEAM_JOBS,
]
GC_ALLOCATION_THRESHOLD = 20_000

logger = structlog.get_logger()


def create_app(
    settings: Settings | None = None,
    push_sender: PushSender | None = None,
    mail_sender: MailSender | None = None,
) -> FastAPI:
    """Create the server. Arguments left out are built from the environment."""
    settings = settings or load_settings(Settings)
    configure_logging()
    app = create_api(run_background_services)
    app.state.hub = Hub()
    app.state.exit_stack = AsyncExitStack()
    app.state.context = ServerContext(
        settings=settings,
        database=Database(
            settings.database_url, settings.database_pool_size, settings.database_timeout_seconds
        ),
        push_sender=push_sender or create_push_sender(settings, app.state.exit_stack),
        mail_sender=mail_sender or create_mail_sender(settings),
    )
    configure_garbage_collector()
    return app


def configure_garbage_collector() -> None:
    """Keep the short-lived objects of list responses from triggering scans of the whole heap."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_push_sender(settings: Settings, exit_stack: AsyncExitStack) -> PushSender | None:
    if settings.push_gateway_url is None:
        logger.warning("feature_disabled", feature="push", missing_setting="PUSH_GATEWAY_URL")
        return None
    client = httpx.AsyncClient(base_url=str(settings.push_gateway_url))
    exit_stack.push_async_callback(client.aclose)
    return GorushPushSender(client, settings.push_ios_topic)


def create_mail_sender(settings: Settings) -> MailSender | None:
    if settings.smtp_url is None:
        logger.warning("feature_disabled", feature="e-mail", missing_setting="SMTP_URL")
        return None
    return SmtpMailSender(settings.smtp_url, settings.mail_from)


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    context: ServerContext = app.state.context
    jobs = JOBS if context.settings.scheduler_enabled else []
    async with (
        app.state.exit_stack,
        run_listener(context, app.state.hub),
        run_scheduler(context, jobs),
    ):
        yield
    await context.database.engine.dispose()
