"""E-mail delivery through the operator's SMTP server."""

import asyncio
import smtplib
import ssl
from email import policy
from email.header import Header
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

from email_validator import validate_email
from pydantic import AnyUrl

from jaras.core.senders import Mail

SMTP_TIMEOUT_SECONDS = 20
PLAINTEXT_HOSTS = {"localhost", "127.0.0.1"}


class SmtpMailSender:
    """`smtps://` uses implicit TLS. `smtp://` requires STARTTLS except on loopback."""

    def __init__(self, url: AnyUrl, from_address: str) -> None:
        self._url = url
        self._from_address = from_address
        self._tls_context = ssl.create_default_context()

    async def send_mail(self, mail: Mail) -> None:
        address = validate_email(mail.recipient, check_deliverability=False)
        # The ASCII form of an international domain needs no SMTPUTF8 support from the server.
        recipient = address.ascii_email or address.normalized
        message = EmailMessage(policy.SMTP.clone(refold_source="none"))
        message["From"] = self._from_address
        # Plain assignment would decode RFC 2047 words in users' text, line breaks included.
        message.set_raw("To", recipient)
        message.set_raw("Subject", _encode_subject(mail.subject))
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body, cte="quoted-printable")
        await asyncio.to_thread(self._deliver_message, message, recipient)

    def _deliver_message(self, message: EmailMessage, recipient: str) -> None:
        with self._open_connection() as connection:
            if self._url.scheme == "smtp" and self._url.host not in PLAINTEXT_HOSTS:
                connection.starttls(context=self._tls_context)
            if self._url.username:
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(message, to_addrs=[recipient])

    def _open_connection(self) -> smtplib.SMTP:
        host, port = str(self._url.host), self._url.port
        if self._url.scheme == "smtps":
            return smtplib.SMTP_SSL(
                host, port or 465, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port or 587, timeout=SMTP_TIMEOUT_SECONDS)


def _encode_subject(subject: str) -> str:
    return Header(" ".join(subject.split()), "utf-8", header_name="Subject").encode()
