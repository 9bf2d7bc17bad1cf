from enum import StrEnum

from sqlalchemy import Enum


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a text column type that stores enum_class's values, as their JSON form does."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
