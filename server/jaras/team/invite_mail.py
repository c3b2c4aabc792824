"""The e-mail that carries an invite code."""

from dataclasses import dataclass

from babel.dates import format_date
from fastapi import BackgroundTasks

from jaras.auth.dependencies import ClientAddress, CurrentUser
from jaras.auth.rate_limits import record_attempt
from jaras.core.clock import get_local_date
from jaras.core.context import Context, DatabaseSession
from jaras.core.language import Language
from jaras.core.mail import MailTemplate, deliver_mail, require_mail_sender
from jaras.stores.models import Store
from jaras.team.models import Invite

_MAIL_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        subject="Join {store_name} on Jaras",
        body="You're invited to join the team at {store_name}.\n"
        "Open the Jaras app and enter this invite code:\n\n{code}\n\n"
        "It works once and expires on {expiry_date}.\n"
        "If you weren't expecting this invite, ignore this e-mail.",
    ),
    Language.ARABIC: MailTemplate(
        subject="انضم إلى {store_name} على جرس",
        body="أنت مدعو للانضمام إلى فريق {store_name}.\n"
        "افتح تطبيق جرس وأدخل رمز الدعوة التالي:\n\n{code}\n\n"
        "الرمز صالح لمرة واحدة وتنتهي صلاحيته في {expiry_date}.\n"
        "إن لم تكن تنتظر هذه الدعوة فتجاهل هذه الرسالة.",
    ),
}


@dataclass(frozen=True)
class InviteMailer:
    """A route dependency that e-mails invites on behalf of `user`, in that user's language."""

    user: CurrentUser
    client_address: ClientAddress
    session: DatabaseSession
    context: Context
    background_tasks: BackgroundTasks

    async def consume_quota(self) -> None:
        """Count one e-mail against the rate limit. This commits, so call it before any write."""
        require_mail_sender(self.context)
        await record_attempt(self.session, "email_invite", str(self.user.id), self.client_address)

    async def enqueue_mail(self, invite: Invite, recipient: str) -> None:
        """Record `recipient` on `invite`, and send the code once the request has committed."""
        invite.email = recipient
        store = await self.session.get_one(Store, invite.store_id)
        expiry_date = get_local_date(invite.expires_at, store.timezone)
        mail = _MAIL_TEMPLATES[self.user.language].render_mail(
            recipient,
            store_name=store.name,
            code=invite.code,
            expiry_date=format_date(expiry_date, "long", self.user.language.value),
        )
        self.background_tasks.add_task(deliver_mail, require_mail_sender(self.context), mail)
