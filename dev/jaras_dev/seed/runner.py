"""Seeds the demo data in one transaction, so an interrupted run leaves no rows."""

import asyncio

from jaras.core.database import Database
from jaras.core.settings import Settings
from jaras.stores.models import Store
from jaras_dev.demo import DEMO_STORE_ID
from jaras_dev.seed.stores import insert_restaurant
from jaras_dev.seed.team import insert_owner, insert_staff


def seed_database(settings: Settings) -> None:
    """Insert the demo data unless the demo store exists. Stores are archived, never deleted."""
    asyncio.run(_seed_once(settings))


async def _seed_once(settings: Settings) -> None:
    database = Database(settings.database_url, pool_size=1)
    try:
        async with database.open_transaction() as session:
            if await session.get(Store, DEMO_STORE_ID) is None:
                owner = await insert_owner(session)
                await insert_staff(session, await insert_restaurant(session, owner))
    finally:
        await database.engine.dispose()
