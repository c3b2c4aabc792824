"""Weekly and special hours."""

from datetime import date, timedelta
from itertools import count

from sqlalchemy import update

from jaras.hours.models import OpeningHours, SpecialHours
from jaras.stores.models import Store
from jaras_dev.seed.context import SeedContext

_REFERENCE_RAMADAN_START = date(2024, 3, 12)
_MEAN_LUNAR_YEAR = timedelta(days=354.367)

# From Sunday. The cafe is closed on Mondays.
_CAFE_WEEK = [
    [("07:00", "11:30"), ("16:00", "01:00")],
    [],
    [("07:00", "11:30"), ("16:00", "01:00")],
    [("07:00", "11:30"), ("16:00", "01:00")],
    [("07:00", "11:30"), ("16:00", "02:30")],
    [("14:00", "02:30")],
    [("08:30", "12:00"), ("16:00", "01:00")],
]


async def save_cafe_hours(seed: SeedContext, store: Store) -> None:
    for weekday, times in enumerate(_CAFE_WEEK):
        await seed.session.execute(
            update(OpeningHours)
            .filter_by(store_id=store.id, weekday=weekday)
            .values(intervals=_create_intervals(times))
        )


def add_special_hours(seed: SeedContext, store: Store) -> None:
    """Add the next Ramadan and Eid. Both start after today, so the store stays open."""
    ramadan_start = _estimate_next_ramadan(seed.today)
    for name, first_day_index, last_day_index, times in [
        ("Ramadan", 0, 28, [("17:00", "03:00")]),
        ("عيد الفطر", 29, 31, []),
    ]:
        seed.session.add(
            SpecialHours(
                store_id=store.id,
                name=name,
                start_date=ramadan_start + timedelta(days=first_day_index),
                end_date=ramadan_start + timedelta(days=last_day_index),
                intervals=_create_intervals(times),
            )
        )


def _estimate_next_ramadan(today: date) -> date:
    starts = (_REFERENCE_RAMADAN_START + year_count * _MEAN_LUNAR_YEAR for year_count in count())
    return next(start for start in starts if start > today)


def _create_intervals(times: list[tuple[str, str]]) -> list[dict[str, object]]:
    return [
        {"opens": opens, "closes": closes, "overnight": closes <= opens} for opens, closes in times
    ]
