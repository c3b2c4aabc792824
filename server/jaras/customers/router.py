from fastapi import APIRouter, Depends

from jaras.auth.dependencies import require_marketplace_key
from jaras.auth.schemas import SessionToken
from jaras.auth.tokens import create_customer_token
from jaras.core.context import Context, DatabaseSession
from jaras.customers.identity import save_customer
from jaras.customers.schemas import CustomerSessionCreate

router = APIRouter(tags=["marketplace"], dependencies=[Depends(require_marketplace_key)])


@router.post("/marketplace/customer-sessions")
async def create_customer_session(
    body: CustomerSessionCreate, session: DatabaseSession, context: Context
) -> SessionToken:
    """Issue a customer token. Only the first name and the masked phone number are stored."""
    await save_customer(session, body)
    return SessionToken(token=create_customer_token(context.settings, body.customer_id))
