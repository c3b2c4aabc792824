import re
from datetime import date, datetime
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field, field_validator, model_validator

from jaras.core.idempotency import CreateRequest
from jaras.core.pagination import Page
from jaras.core.schemas import OMITTED, TYPED_INPUT, CalendarDate, Schema, Text, Timestamp
from jaras.hours.availability import ClosedReason
from jaras.hours.intervals import Interval, parse_intervals
from jaras.stores.models import StoreStatus

MAX_INTERVALS_PER_DAY = 4

# Numeric keypads offer a decimal separator and no colon.
_TIME_OF_DAY = re.compile(r"([01]?[0-9]|2[0-3]) ?[:.,٫] ?([0-5][0-9])(?::00)?")


def _normalize_time(text: str) -> str:
    match = _TIME_OF_DAY.fullmatch(text)
    if match is None:
        raise ValueError("must be a time from 00:00 to 23:59")
    return f"{match[1]:0>2}:{match[2]}"


# Normalized to "HH:MM", so values sort in time order.
TimeOfDay = Annotated[
    str, Field(max_length=16, examples=["09:00"]), TYPED_INPUT, AfterValidator(_normalize_time)
]
SpecialHoursName = Annotated[Text, Field(min_length=1, max_length=60)]


class IntervalInput(Schema):
    """Includes `opens` and excludes `closes`. Open all day is 00:00 to 00:00, overnight."""

    opens: TimeOfDay
    closes: TimeOfDay
    overnight: bool = False

    @model_validator(mode="after")
    def validate_overnight(self) -> Self:
        if self.overnight != (self.closes <= self.opens):
            raise ValueError("overnight must be true exactly when closes is not after opens")
        return self


class DayHoursInput(Schema):
    closed_all_day: bool = False
    intervals: list[IntervalInput] = Field(default=[], max_length=MAX_INTERVALS_PER_DAY)

    @property
    def has_hours(self) -> bool:
        """False only for a partial update that omits `closedAllDay` and `intervals`."""
        return True

    @model_validator(mode="after")
    def validate_closed_all_day(self) -> Self:
        if self.has_hours and self.closed_all_day == bool(self.intervals):
            raise ValueError("intervals must be empty exactly when closedAllDay is true")
        return self

    def parse_intervals(self) -> list[Interval]:
        return parse_intervals(interval.model_dump() for interval in self.intervals)

    def dump_sorted_intervals(self) -> list[dict[str, Any]]:
        intervals = sorted(self.intervals, key=lambda interval: interval.opens)
        return [interval.model_dump() for interval in intervals]


class WeekdayHoursInput(DayHoursInput):
    weekday: int = Field(ge=0, le=6, description="0 is Sunday")


class WeeklyHoursUpdate(Schema):
    days: list[WeekdayHoursInput] = Field(min_length=7, max_length=7)

    @field_validator("days")
    @classmethod
    def sort_days(cls, days: list[WeekdayHoursInput]) -> list[WeekdayHoursInput]:
        if len({day.weekday for day in days}) != len(days):
            raise ValueError("must have each weekday exactly once")
        return sorted(days, key=lambda day: day.weekday)


class SpecialHoursCreate(DayHoursInput, CreateRequest):
    name: SpecialHoursName
    start_date: CalendarDate
    end_date: CalendarDate


class SpecialHoursUpdate(DayHoursInput):
    """Sending either `closedAllDay` or `intervals` replaces both."""

    name: SpecialHoursName = OMITTED
    start_date: CalendarDate = OMITTED
    end_date: CalendarDate = OMITTED

    @property
    def has_hours(self) -> bool:
        return not self.model_fields_set.isdisjoint(DayHoursInput.model_fields)


class IntervalRead(Schema):
    opens: str
    closes: str
    overnight: bool


class DayHoursRead(Schema):
    intervals: list[IntervalRead]

    @computed_field
    def closed_all_day(self) -> bool:
        return not self.intervals


class WeekdayHoursRead(DayHoursRead):
    weekday: int


class WeeklyHoursRead(Schema):
    days: list[WeekdayHoursRead]


class SpecialHoursRead(DayHoursRead):
    id: UUID
    store_id: UUID
    name: str
    start_date: date
    end_date: date


class SpecialHoursPage(Page[SpecialHoursRead]):
    pass


class AvailabilityQuery(Schema):
    at: Timestamp | None = None


class PublicAvailability(Schema):
    """`opensAt` is set only while closed and `closesAt` only while open; null means never."""

    is_open: bool
    closed_reason: ClosedReason | None
    opens_at: datetime | None
    closes_at: datetime | None
    special_hours_name: str | None


class AvailabilityRead(PublicAvailability):
    status: StoreStatus
    status_until: datetime | None
    rest_of_today_ends_at: datetime
