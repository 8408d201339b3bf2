from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, Engine, func, select

# An arbitrary advisory lock key that serializes `migrate` commands on one database.
MIGRATION_LOCK_KEY = 1


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "atajo:migrations")
    return config


def upgrade_database(engine: Engine) -> None:
    with engine.begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        command.upgrade(create_alembic_config(connection), "head")
