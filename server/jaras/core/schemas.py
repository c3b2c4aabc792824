"""The base class and field types of request and response bodies."""

import re
from datetime import UTC, date, datetime
from typing import Annotated, Any
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from jaras.core.text import normalize_typed_text

# The default of a PATCH field that may be left out but may not be null.
OMITTED: Any = None

_TIMEZONES = available_timezones() - {"Factory", "localtime"}
# Five digits admit the hotline numbers that Egyptian stores use.
_PHONE_NUMBER = re.compile(r"\(?\+?[ ().-]*([0-9][ ().-]*){5,15}")


class Schema(BaseModel):
    """A JSON object with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def apply_changes(target: object, changes: Schema) -> None:
    """Copy to `target` only the fields of `changes` that the client sent."""
    for name, value in changes.model_dump(exclude_unset=True, by_alias=False).items():
        setattr(target, name, value)


def _normalize_input(value: object) -> object:
    return normalize_typed_text(value) if isinstance(value, str) else value


def _validate_timezone(name: str) -> str:
    if name not in _TIMEZONES:
        raise ValueError("must be an IANA time zone name such as Asia/Riyadh")
    return name


def _validate_phone_number(number: str) -> str:
    if not _PHONE_NUMBER.fullmatch(number):
        raise ValueError("must have 5 to 15 digits, with an optional leading plus sign")
    return number


# Accepts Arabic-Indic digits and surrounding spaces: `Annotated[int, Field(le=9), TYPED_INPUT]`.
TYPED_INPUT = BeforeValidator(_normalize_input)

# Trimmed text. PostgreSQL cannot store NUL. Each use adds `Field(max_length=...)`.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
TimezoneName = Annotated[Text, Field(max_length=64), AfterValidator(_validate_timezone)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1)), TYPED_INPUT]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
PhoneNumber = Annotated[
    str, Field(max_length=32), TYPED_INPUT, AfterValidator(_validate_phone_number)
]
