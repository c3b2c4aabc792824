"""The state that the steps of the seed share."""

from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from random import Random

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import User
from jaras.catalog.models import Product
from jaras.core.clock import get_local_date
from jaras.core.settings import Settings
from jaras.stores.models import Store

TIMEZONE = "Asia/Riyadh"


@dataclass(frozen=True)
class SeedContext:
    session: AsyncSession
    settings: Settings
    # The real time at the start of the seed. Steps move the clock to backdate their rows.
    now: datetime
    random: Random

    @property
    def today(self) -> date:
        return get_local_date(self.now, TIMEZONE)

    def backdate_clock(self, minutes: float) -> AbstractContextManager[object]:
        return time_machine.travel(self.now - timedelta(minutes=minutes), tick=False)


@dataclass(frozen=True)
class SeededStore:
    store: Store
    # The members who handle orders.
    users: list[User]
    # By `MenuItem.slug`.
    products: dict[str, Product]
