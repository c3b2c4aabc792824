"""Outgoing e-mail. Routes send it in a background task, which runs after commit and response."""

from dataclasses import dataclass

import structlog

from jaras.core.context import ServerContext
from jaras.core.errors import ConflictError
from jaras.core.senders import Mail, MailSender

logger = structlog.get_logger()


class MailNotConfiguredError(ConflictError):
    code = "mail_not_configured"


@dataclass(frozen=True)
class MailTemplate:
    """A plain-text subject and body with `str.format` fields."""

    subject: str
    body: str

    def render_mail(self, recipient: str, **values: str) -> Mail:
        # Line breaks are collapsed, so that a name cannot add paragraphs of its own.
        fields = {name: " ".join(value.split()) for name, value in values.items()}
        return Mail(recipient, self.subject.format_map(fields), self.body.format_map(fields))


def require_mail_sender(context: ServerContext) -> MailSender:
    if context.mail_sender is None:
        raise MailNotConfiguredError("The server cannot send e-mail because SMTP_URL is not set")
    return context.mail_sender


async def deliver_mail(sender: MailSender, mail: Mail) -> None:
    """Send `mail`, and log a failure without its text, which can quote the recipient."""
    try:
        await sender.send_mail(mail)
    except OSError as error:
        logger.error("mail_delivery_failed", error_type=type(error).__name__)
