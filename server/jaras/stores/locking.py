from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.stores.models import Store


async def lock_store(session: AsyncSession, store_id: UUID) -> Store:
    """Serialize changes to a store's settings without blocking foreign-key checks."""
    return await session.get_one(Store, store_id, with_for_update={"key_share": True})
