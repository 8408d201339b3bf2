from enum import IntEnum
from typing import Any

import psycopg
from sqlalchemy import URL, Connection, Engine, create_engine, event, func, make_url, select
from sqlalchemy.engine.default import DefaultExecutionContext

DATABASE_TIMEOUT_SECONDS = 2
# Without the TCP options, a statement waits for many minutes for an unreachable database host.
CONNECTION_OPTIONS = {
    "connect_timeout": DATABASE_TIMEOUT_SECONDS,
    "keepalives_idle": 2,
    "keepalives_interval": 1,
    "tcp_user_timeout": 5000,
}


def build_sqlalchemy_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a plain `postgresql://` address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int) -> Engine:
    engine = create_engine(
        build_sqlalchemy_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Statement parameters hold personal data, and SQLAlchemy would put them in exceptions.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )
    event.listen(engine, "do_execute", execute_statement)
    return engine


def execute_statement(
    cursor: psycopg.Cursor, statement: str, parameters: Any, context: DefaultExecutionContext
) -> bool:
    """Prepare only the statements that have `execution_options(prepare=True)`.

    psycopg would prepare every repeated one. A prepared statement soon switches to one generic
    plan, but the best plan for a list, a search or statistics depends on the parameter values.
    """
    cursor.execute(statement, parameters, prepare=context.execution_options.get("prepare", False))
    # This tells SQLAlchemy not to execute the statement again.
    return True


def set_connection_parameters(engine: Engine, **parameters: str | int) -> None:
    """Set PostgreSQL's run-time `parameters` on each connection that `engine` opens."""

    def apply_parameters(connection: psycopg.Connection, _pool_entry: object) -> None:
        for name, value in parameters.items():
            connection.execute("SELECT set_config(%s, %s, false)", [name, str(value)])
        connection.commit()

    event.listen(engine, "connect", apply_parameters)


class AdvisoryLock(IntEnum):
    MIGRATION = 1
    GEOIP_IMPORT = 2
    INVOICE_NUMBERING = 3


def acquire_lock(connection: Connection, lock: AdvisoryLock) -> None:
    """Wait for a lock that all processes share, and hold it until the transaction ends."""
    connection.execute(select(func.pg_advisory_xact_lock(lock.value)))


def acquire_key_lock(connection: Connection, key: str) -> None:
    """Like `acquire_lock`, for the key of a row that may not exist yet."""
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
