"""Statements, conditions and keys for writing many rows at once."""

from collections.abc import Collection, Mapping, Sequence
from hashlib import blake2b
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    TableValuedAlias,
    Text,
    any_,
    cast,
    column,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import class_mapper
from sqlmodel import Session, SQLModel, col, update

RowValues = Mapping[str, object]


def build_row_source(model: type[SQLModel], rows: Sequence[RowValues]) -> TableValuedAlias:
    """Return rows as a table with model's column types, sent as a single JSON parameter."""
    model_columns = class_mapper(model).columns
    columns = [column(name, model_columns[name].type) for name in rows[0]]
    rows_json = cast(literal(to_json(rows).decode(), Text), JSON)
    return func.json_to_recordset(rows_json).table_valued(*columns).render_derived(with_types=True)


def build_bulk_insert(model: type[SQLModel], rows: Sequence[RowValues]) -> Insert:
    """Insert rows in the order of their first column, so that concurrent writers never deadlock."""
    row_source = build_row_source(model, rows)
    return insert(model).from_select(
        list(rows[0]), select(row_source).order_by(row_source.c[0]), include_defaults=False
    )


def update_rows(session: Session, model: type[SQLModel], rows: Sequence[RowValues]) -> None:
    """Set the other columns of each row in the stored row that has its id."""
    row_source = build_row_source(model, rows)
    session.exec(
        update(model)
        .where(class_mapper(model).columns.id == row_source.c.id)
        .values({name: row_source.c[name] for name in rows[0] if name != "id"})
        .execution_options(synchronize_session=False)
    )


def is_any_of(field: object, values: Collection[object]) -> ColumnElement[bool]:
    """Return `field IN values` with one array parameter, which has no limit on its length."""
    field_column: ColumnElement[object] = col(field).label(None)
    return field_column == any_(literal(list(values), ARRAY(field_column.type)))


def calculate_digest(*values: object) -> UUID:
    """Return a compact key that is equal for equal values."""
    return UUID(bytes=blake2b(to_json(values), digest_size=16).digest())
