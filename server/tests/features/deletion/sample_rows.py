"""Fills tables from their schema with rows that belong to one member."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Enum, TypeDecorator, select

from atajo.core.clock import get_current_time
from atajo.models.user import User


def fill_tables(session, tables, user, link):
    """Insert one row into each empty table. `tables` must be in dependency order."""
    connection = session.connection()
    for table in tables:
        if connection.execute(select(table)).first() is None:
            columns = [
                column for column in table.columns if not (column.identity or column.computed)
            ]
            row = {column.name: build_value(connection, column, user, link) for column in columns}
            connection.execute(table.insert().values(row))
    session.commit()


def build_value(connection, column, user, link):
    if column.name == "id":
        return uuid4()
    if column.name == "link_id":
        return link.id
    if column.foreign_keys and not column.references(User.__table__.c.id):
        [foreign_key] = column.foreign_keys
        return connection.execute(select(foreign_key.column)).scalar_one()
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    column_type = column.type.impl if isinstance(column.type, TypeDecorator) else column.type
    return {
        UUID: user.id,
        bool: False,
        bytes: b"x",
        date: get_current_time().date(),
        datetime: get_current_time(),
        Decimal: Decimal(1),
        dict: {},
        int: 1,
        list: [],
        str: "x",
    }[column_type.python_type]
