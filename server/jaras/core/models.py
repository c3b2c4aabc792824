"""The declarative base and the column types that all tables share."""

import enum
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from jaras.core.clock import get_current_time

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


def create_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Return a column type that stores the values of `enum_class` as text."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            Decimal: Numeric(18, 2),
            list[str]: ARRAY(Text()),
            enum.StrEnum: create_enum_type(enum.StrEnum),
        },
    )
