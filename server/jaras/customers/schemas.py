from typing import Annotated
from uuid import UUID

from pydantic import Field

from jaras.core.schemas import PhoneNumber, Schema, Text


class CustomerSessionCreate(Schema):
    customer_id: UUID
    name: Annotated[Text, Field(min_length=1, max_length=120)]
    phone: PhoneNumber
