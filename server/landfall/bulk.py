"""Statements that read or write many rows at once.

The rows travel as one JSON parameter, so a statement compiles once and runs once for any row count.
"""

from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    CursorResult,
    Executable,
    TableValuedAlias,
    Text,
    Update,
    any_,
    bindparam,
    cast,
    column,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import QueryableAttribute, Session

from landfall.models import Base


def build_row_source(model: type[Base], column_names: Sequence[str]) -> TableValuedAlias:
    """A foreign key column needs an explicit type, since its target may not be imported yet."""
    columns = [column(name, model.__table__.c[name].type) for name in column_names]
    rows = cast(bindparam("rows", type_=Text), JSON)
    return func.json_to_recordset(rows).table_valued(*columns).render_derived(with_types=True)


def build_key_condition(key: QueryableAttribute[Any], parameter_name: str) -> ColumnElement[bool]:
    """Match rows whose `key` is in the list of strings bound to `parameter_name`.

    PostgreSQL plans this as an index scan once. It would plan a bound array again for each batch.
    """
    texts = func.json_array_elements_text(bindparam(parameter_name, type_=JSON))
    return key == any_(func.array(select(cast(texts, key.type)).scalar_subquery()))


def build_bulk_insert(model: type[Base]) -> Insert:
    """Build an INSERT of every column. Column defaults do not apply: a missing key is NULL."""
    column_names = model.__table__.c.keys()
    return insert(model).from_select(column_names, select(build_row_source(model, column_names)))


def build_bulk_update(model: type[Base], column_names: Sequence[str]) -> Update:
    """Build an UPDATE of `column_names` in the rows that have the given `id`."""
    source = build_row_source(model, ["id", *column_names])
    return (
        update(model)
        .where(model.__table__.c.id == source.c.id)
        .values({name: source.c[name] for name in column_names})
    )


def execute_bulk(
    session: Session, statement: Executable, rows: Sequence[object]
) -> CursorResult[*tuple[Any, ...]]:
    """Run `statement` on `rows`, which are dictionaries keyed by column name."""
    session.flush()
    return session.connection().execute(statement, {"rows": to_json(rows).decode()})
