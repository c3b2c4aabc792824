"""Password reset by an e-mailed, single-use code."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.credentials import replace_password
from jaras.auth.errors import InvalidResetCodeError
from jaras.auth.models import PasswordResetCode, User
from jaras.auth.rate_limits import limit_failures
from jaras.auth.schemas import PasswordReset
from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.language import Language
from jaras.core.mail import MailTemplate, deliver_mail
from jaras.core.senders import MailSender
from jaras.core.settings import Settings

RESET_CODE_LIFETIME = timedelta(minutes=15)

_MAIL_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        subject="Reset your Jaras password",
        body="Enter this code in Jaras to choose a new password:\n\n{code}\n\n"
        "It works once, for 15 minutes. Don't share it with anyone.\n"
        "If you didn't ask for it, ignore this e-mail. Your password stays the same.",
    ),
    Language.ARABIC: MailTemplate(
        subject="إعادة تعيين كلمة المرور في جرس",
        body="أدخل هذا الرمز في تطبيق جرس لاختيار كلمة مرور جديدة:\n\n{code}\n\n"
        "الرمز صالح لمرة واحدة ولمدة 15 دقيقة. لا تشاركه مع أحد.\n"
        "إن لم تطلبه فتجاهل هذه الرسالة، وستبقى كلمة مرورك كما هي.",
    ),
}


async def send_reset_code(context: ServerContext, sender: MailSender, email: str) -> None:
    """Replace and e-mail the reset code of `email`, if it is registered.

    Run this after the response, whose timing then cannot depend on whether the account exists.
    """
    code = f"{secrets.randbelow(10**6):06d}"
    async with context.database.open_transaction() as session:
        user = await session.scalar(
            select(User).where(User.email == email).with_for_update(key_share=True)
        )
        if user is None:
            return
        await session.merge(
            PasswordResetCode(
                user_id=user.id,
                code_hash=_hash_code(context.settings, email, code),
                expires_at=get_current_time() + RESET_CODE_LIFETIME,
            )
        )
    await deliver_mail(sender, _MAIL_TEMPLATES[user.language].render_mail(email, code=code))


async def redeem_reset_code(
    session: AsyncSession, settings: Settings, reset: PasswordReset, client_address: str
) -> UUID:
    """Consume the code, set the new password, revoke all sessions and return the user's id."""
    locked_user_id = (
        select(User.id).where(User.email == reset.email).with_for_update(key_share=True)
    )
    async with limit_failures(session, "reset_password", reset.email, client_address):
        user_id: UUID | None = await session.scalar(
            delete(PasswordResetCode)
            .where(
                PasswordResetCode.user_id == locked_user_id.scalar_subquery(),
                PasswordResetCode.code_hash == _hash_code(settings, reset.email, reset.code),
                PasswordResetCode.expires_at > get_current_time(),
            )
            .returning(PasswordResetCode.user_id)
        )
        if user_id is None:
            raise InvalidResetCodeError("The code is incorrect, used or expired")
    await replace_password(session, user_id, reset.new_password)
    return user_id


def _hash_code(settings: Settings, email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of 6 digits is reversed by enumeration.
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"password_reset:{email}:{code}".encode(), "sha256").hexdigest()
