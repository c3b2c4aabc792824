"""Account creation and password checks."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.errors import EmailTakenError, InvalidCredentialsError
from jaras.auth.models import User
from jaras.auth.passwords import hash_password, verify_password
from jaras.auth.rate_limits import limit_failures
from jaras.auth.schemas import Credentials, Registration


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
        user = await session.scalar(select(User).where(User.email == credentials.email))
        password_hash = user.password_hash if user else None
        if not await verify_password(credentials.password, password_hash) or user is None:
            raise InvalidCredentialsError("The email or password is incorrect")
    return user.id
