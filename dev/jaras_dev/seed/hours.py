"""Weekly and special hours."""

from datetime import date, timedelta
from itertools import count

from jaras.hours.schemas import SpecialHoursCreate, WeeklyHoursUpdate
from jaras.hours.special_hours import insert_special_hours
from jaras.hours.weekly_hours import save_weekly_hours
from jaras.stores.models import Store
from jaras_dev.seed.context import SeedContext

# The (opens, closes) pairs of one day.
DayTimes = list[tuple[str, str]]

RESTAURANT_WEEK: list[DayTimes] = [[("00:00", "00:00")]] * 7
# The cafe is closed on Mondays.
CAFE_WEEK: list[DayTimes] = [
    [("07:00", "11:30"), ("16:00", "01:00")],
    [],
    [("07:00", "11:30"), ("16:00", "01:00")],
    [("07:00", "11:30"), ("16:00", "01:00")],
    [("07:00", "11:30"), ("16:00", "02:30")],
    [("14:00", "02:30")],
    [("08:30", "12:00"), ("16:00", "01:00")],
]

_REFERENCE_RAMADAN_START = date(2024, 3, 12)
_MEAN_LUNAR_YEAR = timedelta(days=354.367)


async def save_week(seed: SeedContext, store: Store, week: list[DayTimes]) -> None:
    """Save the weekly hours. `week` starts on Sunday."""
    days = [{"weekday": weekday, **_create_day_fields(times)} for weekday, times in enumerate(week)]
    await save_weekly_hours(
        seed.session, store.id, WeeklyHoursUpdate.model_validate({"days": days})
    )


async def insert_holidays(seed: SeedContext, store: Store) -> None:
    """Insert the next Ramadan and Eid. Both start after today, so the store stays open."""
    ramadan_start = _estimate_next_ramadan(seed.today)
    for name, first_day_index, last_day_index, times in [
        ("Ramadan", 0, 28, [("17:00", "03:00")]),
        ("عيد الفطر", 29, 31, []),
    ]:
        fields = {
            "name": name,
            "start_date": ramadan_start + timedelta(days=first_day_index),
            "end_date": ramadan_start + timedelta(days=last_day_index),
            **_create_day_fields(times),
        }
        await insert_special_hours(
            seed.session, store.id, SpecialHoursCreate.model_validate(fields)
        )


def _estimate_next_ramadan(today: date) -> date:
    starts = (_REFERENCE_RAMADAN_START + year_count * _MEAN_LUNAR_YEAR for year_count in count())
    return next(start for start in starts if start > today)


def _create_day_fields(times: DayTimes) -> dict[str, object]:
    intervals = [
        {"opens": opens, "closes": closes, "overnight": closes <= opens} for opens, closes in times
    ]
    return {"closed_all_day": not times, "intervals": intervals}
