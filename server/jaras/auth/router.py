from fastapi import APIRouter, BackgroundTasks

from jaras.auth.accounts import anonymize_account, load_account
from jaras.auth.credentials import (
    confirm_password,
    create_user,
    replace_password,
    verify_credentials,
)
from jaras.auth.dependencies import ClientAddress, CurrentUser
from jaras.auth.models import User
from jaras.auth.password_reset import redeem_reset_code, send_reset_code
from jaras.auth.rate_limits import record_attempt
from jaras.auth.schemas import (
    Account,
    AccountDeletion,
    Credentials,
    PasswordChange,
    PasswordReset,
    Registration,
    ResetCodeRequest,
    SessionToken,
    UserUpdate,
)
from jaras.auth.sessions import revoke_session, start_session
from jaras.core.context import Context, DatabaseSession
from jaras.core.mail import require_mail_sender
from jaras.core.schemas import apply_changes

router = APIRouter(tags=["auth"])


@router.post("/auth/register")
async def register_user(
    body: Registration, session: DatabaseSession, context: Context
) -> SessionToken:
    user_id = await create_user(session, body)
    return SessionToken(token=start_session(session, context.settings, user_id))


@router.post("/auth/login")
async def sign_in(
    body: Credentials, client_address: ClientAddress, session: DatabaseSession, context: Context
) -> SessionToken:
    user_id = await verify_credentials(session, body, client_address)
    return SessionToken(token=start_session(session, context.settings, user_id))


@router.post("/auth/logout", status_code=204)
async def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    await revoke_session(session, user)


@router.post("/auth/change-password", status_code=204)
async def change_password(
    body: PasswordChange, user: CurrentUser, client_address: ClientAddress, session: DatabaseSession
) -> None:
    """Set a new password and revoke the user's other sessions."""
    await confirm_password(session, user.id, body.current_password, client_address)
    await replace_password(session, user.id, body.new_password, kept_session_id=user.session_id)


@router.post("/auth/forgot-password", status_code=204)
async def request_reset_code(
    body: ResetCodeRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    context: Context,
    background_tasks: BackgroundTasks,
) -> None:
    """E-mail a 6-digit code, valid for 15 minutes. An unknown email gets the same response."""
    sender = require_mail_sender(context)
    await record_attempt(session, "request_reset_code", body.email, client_address)
    background_tasks.add_task(send_reset_code, context, sender, body.email)


@router.post("/auth/reset-password")
async def reset_password(
    body: PasswordReset, client_address: ClientAddress, session: DatabaseSession, context: Context
) -> SessionToken:
    """Set a new password with the latest e-mailed code, revoke all sessions and start a new one."""
    user_id = await redeem_reset_code(session, context.settings, body, client_address)
    return SessionToken(token=start_session(session, context.settings, user_id))


@router.post("/auth/delete-account", status_code=204)
async def delete_account(
    body: AccountDeletion,
    user: CurrentUser,
    client_address: ClientAddress,
    session: DatabaseSession,
) -> None:
    """Anonymize the account. An owner gets `account_owns_stores`, with `details.stores`."""
    confirmed_user = await confirm_password(session, user.id, body.password, client_address)
    await anonymize_account(session, confirmed_user)


@router.get("/me")
async def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return await load_account(session, user.id)


@router.patch("/me")
async def update_account(body: UserUpdate, user: CurrentUser, session: DatabaseSession) -> Account:
    apply_changes(await session.get_one(User, user.id), body)
    return await load_account(session, user.id)
