"""E-mail delivery through the operator's SMTP server."""

import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

from pydantic import AnyUrl

from jaras.core.senders import Mail

SMTP_TIMEOUT_SECONDS = 20
_LOOPBACK_HOSTS = {"localhost", "127.0.0.1"}


class SmtpMailSender:
    """`smtps://` uses implicit TLS. `smtp://` requires STARTTLS except on loopback."""

    def __init__(self, url: AnyUrl, from_address: str) -> None:
        self._url = url
        self._from_address = from_address

    async def send_mail(self, mail: Mail) -> None:
        message = EmailMessage()
        message["From"] = self._from_address
        message["To"] = mail.recipient
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body, cte="quoted-printable")
        await asyncio.to_thread(self._deliver_message, message)

    def _deliver_message(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            if self._url.username:
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port, tls = str(self._url.host), self._url.port, ssl.create_default_context()
        if self._url.scheme == "smtps":
            return smtplib.SMTP_SSL(host, port or 465, timeout=SMTP_TIMEOUT_SECONDS, context=tls)
        connection = smtplib.SMTP(host, port or 587, timeout=SMTP_TIMEOUT_SECONDS)
        if host not in _LOOPBACK_HOSTS:
            connection.starttls(context=tls)
        return connection
