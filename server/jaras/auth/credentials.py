"""Account creation, password checks and password changes."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.errors import EmailTakenError, InvalidCredentialsError, WrongPasswordError
from jaras.auth.models import PasswordResetCode, User
from jaras.auth.passwords import hash_password, verify_password
from jaras.auth.rate_limits import limit_failures
from jaras.auth.schemas import Credentials, Registration
from jaras.auth.sessions import revoke_user_sessions


async def create_user(session: AsyncSession, registration: Registration) -> UUID:
    user_id: UUID | None = await session.scalar(
        insert(User)
        .values(
            email=registration.email,
            password_hash=await hash_password(registration.password),
            display_name=registration.display_name,
            language=registration.language,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    if user_id is None:
        raise EmailTakenError("An account with this email already exists")
    return user_id


async def verify_credentials(
    session: AsyncSession, credentials: Credentials, client_address: str
) -> UUID:
    """Return the user's id. An unknown email and a wrong password fail identically."""
    async with limit_failures(session, "sign_in", credentials.email, client_address):
        # The lock makes a concurrent password change wait for the new session, and revoke it.
        user = await session.scalar(
            select(User).where(User.email == credentials.email).with_for_update(read=True)
        )
        password_hash = user.password_hash if user else None
        if not await verify_password(credentials.password, password_hash) or user is None:
            raise InvalidCredentialsError("The email or password is incorrect")
    return user.id


async def confirm_password(
    session: AsyncSession, user_id: UUID, password: str, client_address: str
) -> User:
    """Check a signed-in user's `password`, and return the user's locked row."""
    async with limit_failures(session, "confirm_password", str(user_id), client_address):
        user = await session.get_one(User, user_id, with_for_update={"key_share": True})
        if not await verify_password(password, user.password_hash):
            raise WrongPasswordError("The password is incorrect")
    return user


async def replace_password(
    session: AsyncSession, user_id: UUID, password: str, kept_session_id: UUID | None = None
) -> None:
    """Set `password`, and revoke the reset code and every session except `kept_session_id`."""
    await session.execute(
        update(User).where(User.id == user_id).values(password_hash=await hash_password(password))
    )
    await session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id))
    await revoke_user_sessions(session, user_id, kept_session_id)
