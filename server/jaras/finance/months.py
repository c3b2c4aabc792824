"""Calendar months and their bounds in a store's time zone."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Self

from jaras.core.clock import get_day_start, get_local_date


@dataclass(frozen=True, order=True)
class Month:
    first_day: date

    @classmethod
    def from_iso_format(cls, text: str) -> Self:
        return cls(date.fromisoformat(f"{text}-01"))

    @classmethod
    def from_instant(cls, instant: datetime, timezone: str) -> Self:
        return cls(get_local_date(instant, timezone).replace(day=1))

    def __str__(self) -> str:
        return f"{self.first_day:%Y-%m}"

    @property
    def last_day(self) -> date:
        _, day_count = monthrange(self.first_day.year, self.first_day.month)
        return self.first_day.replace(day=day_count)

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=index) for index in range(self.last_day.day)]

    def get_next_month(self) -> "Month":
        return Month(self.last_day + timedelta(days=1))

    def get_start(self, timezone: str) -> datetime:
        return get_day_start(self.first_day, timezone)

    def get_end(self, timezone: str) -> datetime:
        """Return the exclusive end, which is the start of the next month."""
        return self.get_next_month().get_start(timezone)
