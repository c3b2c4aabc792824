from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentCustomer, CurrentUser
from jaras.chat.participants import Participant, load_participant
from jaras.core.context import DatabaseSession


async def get_staff_participant(
    order_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Participant:
    return await load_participant(session, user, order_id)


async def get_customer_participant(
    order_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> Participant:
    return await load_participant(session, customer, order_id)


StaffParticipant = Annotated[Participant, Depends(get_staff_participant)]
CustomerParticipant = Annotated[Participant, Depends(get_customer_participant)]
