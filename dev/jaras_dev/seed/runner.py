"""Seeds the demo data in one transaction, so an interrupted run leaves no rows."""

import asyncio
from datetime import date, timedelta
from random import Random

import time_machine
from sqlalchemy import func, select, update

from jaras.core.clock import get_current_time
from jaras.core.database import Database
from jaras.core.settings import Settings
from jaras.customers.identity import save_customer
from jaras.customers.schemas import CustomerSessionCreate
from jaras.finance.months import Month
from jaras.notifications.models import Notification
from jaras.stores.models import Store
from jaras_dev.customers import CUSTOMERS
from jaras_dev.demo import DEMO_STORE_ID
from jaras_dev.seed.context import TIMEZONE, SeedContext
from jaras_dev.seed.finance import insert_adjustments, insert_payouts, issue_invoices
from jaras_dev.seed.history import CAFE_DEMAND, RESTAURANT_DEMAND, insert_history
from jaras_dev.seed.recent_orders import insert_recent_orders
from jaras_dev.seed.reviews import CAFE_REVIEWS, RESTAURANT_REVIEWS, insert_reviews
from jaras_dev.seed.stores import insert_cafe, insert_restaurant
from jaras_dev.seed.team import insert_open_invite, insert_owner

_FINISHED_MONTH_COUNT = 3
_MAX_UNREAD_ALERT_AGE = timedelta(hours=3)
# A concurrent run waits, and then finds the demo store.
_LOCK_SEED = select(func.pg_advisory_xact_lock(func.hashtext("seed")))


def seed_database(settings: Settings) -> None:
    """Insert the demo data unless the demo store exists. Stores are archived, never deleted."""
    asyncio.run(_seed_once(settings))


async def _seed_once(settings: Settings) -> None:
    database = Database(settings.database_url, pool_size=1)
    try:
        async with database.open_transaction() as session:
            await session.execute(_LOCK_SEED)
            if await session.get(Store, DEMO_STORE_ID) is None:
                print("Seeding the demo stores", flush=True)
                await _insert_demo_data(
                    SeedContext(session, settings, get_current_time(), Random(0))
                )
    finally:
        await database.engine.dispose()


async def _insert_demo_data(seed: SeedContext) -> None:
    first_month = _get_first_month(seed.today)
    with time_machine.travel(first_month.get_start(TIMEZONE) - timedelta(hours=12)):
        owner = await insert_owner(seed.session)
        restaurant = await insert_restaurant(seed, owner)
        cafe = await insert_cafe(seed, owner)
    await insert_open_invite(seed.session, restaurant.store)
    await _insert_customers(seed)
    await insert_adjustments(seed, restaurant.store)
    for seeded, demand, reviews in [
        (restaurant, RESTAURANT_DEMAND, RESTAURANT_REVIEWS),
        (cafe, CAFE_DEMAND, CAFE_REVIEWS),
    ]:
        completed_orders = await insert_history(seed, seeded, demand)
        await insert_reviews(seed, completed_orders, reviews)
        await insert_payouts(seed, seeded.store)
    await insert_recent_orders(seed, restaurant)
    await issue_invoices(seed, first_month)
    await _mark_old_alerts_read(seed)


def _get_first_month(today: date) -> Month:
    first_day = today.replace(day=1)
    for _ in range(_FINISHED_MONTH_COUNT):
        first_day = (first_day - timedelta(days=1)).replace(day=1)
    return Month(first_day)


async def _insert_customers(seed: SeedContext) -> None:
    for customer in CUSTOMERS:
        identity = CustomerSessionCreate(
            customer_id=customer.id, name=customer.name, phone=customer.phone
        )
        await save_customer(seed.session, identity)


async def _mark_old_alerts_read(seed: SeedContext) -> None:
    await seed.session.execute(
        update(Notification)
        .where(Notification.created_at < seed.now - _MAX_UNREAD_ALERT_AGE)
        .values(read_at=Notification.created_at)
    )
