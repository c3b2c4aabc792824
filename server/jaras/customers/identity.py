"""The part of a customer's identity that stores may see."""

import re

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.customers.models import Customer
from jaras.customers.schemas import CustomerSessionCreate

# Words that are only the first half of a given name, as in "عبد الله" and "Abu Bakr".
_COMPOUND_NAME_PREFIXES = {"عبد", "أبو", "ابو", "أم", "ام", "abd", "abdel", "abdul", "abu", "umm"}


def get_first_name(full_name: str) -> str:
    words = full_name.split()
    is_compound = len(words) > 1 and words[0].lower() in _COMPOUND_NAME_PREFIXES
    return " ".join(words[: 2 if is_compound else 1])


def mask_phone(phone: str) -> str:
    digits = re.sub(r"\D", "", phone)
    return f"••• ••• {digits[-4:]}"


async def save_customer(session: AsyncSession, identity: CustomerSessionCreate) -> None:
    values = {
        "first_name": get_first_name(identity.name),
        "phone_masked": mask_phone(identity.phone),
    }
    await session.execute(
        insert(Customer)
        .values(id=identity.customer_id, **values)
        .on_conflict_do_update(index_elements=[Customer.id], set_=values)
    )
