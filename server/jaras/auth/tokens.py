"""Signed bearer tokens. A user's token names a session row; a customer's names the customer."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

import jwt

from jaras.core.clock import get_current_time
from jaras.core.errors import UnauthenticatedError
from jaras.core.settings import Settings

CUSTOMER_TOKEN_LIFETIME = timedelta(days=30)
_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenSubject:
    kind: Literal["session", "customer"]
    id: UUID


def create_session_token(settings: Settings, session_id: UUID) -> str:
    return _sign_claims(settings, {"kind": "session", "sub": str(session_id)})


def create_customer_token(settings: Settings, customer_id: UUID) -> str:
    expires_at = get_current_time() + CUSTOMER_TOKEN_LIFETIME
    return _sign_claims(settings, {"kind": "customer", "sub": str(customer_id), "exp": expires_at})


def decode_token(settings: Settings, token: str) -> TokenSubject:
    try:
        claims = jwt.decode(token, settings.secret_key.get_secret_value(), [_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("The bearer token is invalid or expired") from None
    return TokenSubject(claims["kind"], UUID(claims["sub"]))


def _sign_claims(settings: Settings, claims: dict[str, Any]) -> str:
    return jwt.encode(claims, settings.secret_key.get_secret_value(), _ALGORITHM)
