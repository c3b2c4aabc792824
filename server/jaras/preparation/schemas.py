from datetime import date

from pydantic import Field

from jaras.core.money import Money
from jaras.core.schemas import Schema


class PrepSuggestion(Schema):
    """`minutes` is base + load + busy, rounded up to a multiple of 5 and at most 120."""

    minutes: int
    base_minutes: int
    load_minutes: int
    busy_minutes: int
    preparing_count: int
    sample_count: int
    uses_history: bool = Field(description="False while the base is `defaultPrepMinutes`")


class PrepSuggestions(Schema):
    """The suggestions for orders of 1 to 2 units, 3 to 5 units, and 6 or more units."""

    small: PrepSuggestion
    medium: PrepSuggestion
    large: PrepSuggestion


class PrepMetrics(Schema):
    """Figures over the orders that were marked ready. They are null if `orderCount` is 0."""

    order_count: int = 0
    average_promised_minutes: float | None = None
    average_actual_minutes: float | None = None
    on_time_share: float | None = Field(
        default=None, description="0 to 1, against the `readyBy` promised at acceptance"
    )


class DailyPrepMetrics(PrepMetrics):
    date: date


class HourlyPrepMetrics(PrepMetrics):
    hour: int = Field(description="0 to 23")


class PrepStats(PrepMetrics):
    """Orders are grouped by the time of their acceptance in the store's time zone."""

    days: list[DailyPrepMetrics] = Field(description="14 days, oldest first, ending today")
    slowest_hours: list[HourlyPrepMetrics] = Field(
        description="Up to 3 hours of the day that have 3 or more orders, slowest first"
    )


class TodaySummary(Schema):
    date: date
    order_count: int = Field(description="Orders that are open now or were completed today")
    completed_count: int
    average_prep_minutes: float | None
    on_time_share: float | None = Field(description="0 to 1")
    sales: Money | None = Field(description="Of the completed orders; null without `finance`")
