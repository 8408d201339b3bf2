from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine

from atajo.core.database import AdvisoryLock, acquire_lock
from atajo.core.errors import UnavailableError


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "atajo:migrations")
    return config


def upgrade_database(engine: Engine) -> None:
    """Commit each revision separately, so that none holds the table locks of an earlier one."""
    while True:
        with engine.begin() as connection:
            acquire_lock(connection, AdvisoryLock.MIGRATION)
            if not has_pending_revision(connection):
                return
            command.upgrade(create_alembic_config(connection), "+1")


def require_current_schema(engine: Engine) -> None:
    with engine.connect() as connection:
        if has_pending_revision(connection):
            message = "The schema is outdated; run `atajo migrate`."
            raise UnavailableError("migration_required", message)


def has_pending_revision(connection: Connection) -> bool:
    """A revision that this release does not know is newer, as during a rolling upgrade."""
    revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(create_alembic_config(connection))
    return any(script.down_revision == revision for script in scripts.walk_revisions())
