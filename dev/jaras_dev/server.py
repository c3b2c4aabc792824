"""The server's development entry point."""

import logging
import shutil
import socket
from collections.abc import Iterator
from contextlib import contextmanager

import structlog
import uvicorn
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from jaras.core.senders import Mail
from jaras.core.settings import Settings
from jaras.main import create_app
from jaras_dev.databases import create_scratch_database

_LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
_SHUTDOWN_TIMEOUT_SECONDS = 1


class PrintingMailSender:
    def __init__(self) -> None:
        self._mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self._mails.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)

    async def list_mails(self, recipient: str) -> list[Mail]:
        """Return the mails sent to `recipient`, oldest first."""
        return [mail for mail in self._mails if mail.recipient == recipient.strip().lower()]


def run_dev_server(settings: Settings, listener: socket.socket) -> None:
    _serve_app(create_app(settings, mail_sender=PrintingMailSender()), listener)


def run_scratch_server(settings: Settings, listener: socket.socket) -> None:
    mail_sender = PrintingMailSender()
    app = create_app(settings, mail_sender=mail_sender)
    app.add_api_route("/dev/mails", mail_sender.list_mails, include_in_schema=False)
    _serve_app(app, listener)


@contextmanager
def create_scratch_settings(settings: Settings, name: str) -> Iterator[Settings]:
    """Yield `settings` with an empty database and media directory called `name`."""
    media_directory = settings.media_directory.with_name(name)
    shutil.rmtree(media_directory, ignore_errors=True)
    with create_scratch_database(settings.database_url, name) as database_url:
        try:
            yield settings.model_copy(
                update={"database_url": database_url, "media_directory": media_directory}
            )
        finally:
            shutil.rmtree(media_directory, ignore_errors=True)


def open_listener(host: str, port: int) -> socket.socket:
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(
            f"Cannot listen on {host}:{port}: {error.strerror}. "
            "Stop the process that uses the port, or pass another --port."
        ) from None
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def _serve_app(app: FastAPI, listener: socket.socket) -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.dev.ConsoleRenderer(
                colors=False, exception_formatter=structlog.dev.plain_traceback
            ),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )
    # Wrapping the whole app gives 500 responses CORS headers too.
    preview_app = CORSMiddleware(
        app,
        allow_origin_regex=_LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["X-Server-Time", "Retry-After", "Content-Disposition"],
    )
    config = uvicorn.Config(
        preview_app, log_level="warning", timeout_graceful_shutdown=_SHUTDOWN_TIMEOUT_SECONDS
    )
    host, port = listener.getsockname()
    print(f"Jaras server: http://{host}:{port}", flush=True)
    uvicorn.Server(config).run([listener])
