from jaras.core.errors import RequestError
from jaras.hours.intervals import IntervalIndex


class HoursOverlapError(RequestError):
    """An interval opens before the `other` one closes. Indexes follow the request's order."""

    status_code = 422
    code = "hours_overlap"

    def __init__(self, earlier: IntervalIndex, later: IntervalIndex, *, is_weekly: bool) -> None:
        details = {
            "intervalIndex": later.interval_index,
            "otherIntervalIndex": earlier.interval_index,
        }
        if is_weekly:
            details |= {"weekday": later.day_index % 7, "otherWeekday": earlier.day_index}
        location = ", ".join(f"{name}={value}" for name, value in details.items())
        super().__init__(f"Two intervals overlap: {location}", details)
