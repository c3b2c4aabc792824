from fastapi import APIRouter

from jaras.auth.accounts import load_account
from jaras.auth.credentials import create_user, verify_credentials
from jaras.auth.dependencies import ClientAddress, CurrentUser
from jaras.auth.models import User
from jaras.auth.schemas import Account, Credentials, Registration, SessionToken, UserUpdate
from jaras.auth.sessions import revoke_session, start_session
from jaras.core.context import Context, DatabaseSession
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


@router.get("/me")
async def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return await load_account(session, user.id)


@router.patch("/me")
async def update_account(body: UserUpdate, user: CurrentUser, session: DatabaseSession) -> Account:
    apply_changes(await session.get_one(User, user.id), body)
    return await load_account(session, user.id)
