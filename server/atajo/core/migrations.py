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
    with engine.begin() as connection:
        acquire_lock(connection, AdvisoryLock.MIGRATION)
        command.upgrade(create_alembic_config(connection), "head")


def require_current_schema(engine: Engine) -> None:
    """A revision that this release does not know is newer, as during a rolling upgrade."""
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
        scripts = ScriptDirectory.from_config(create_alembic_config(connection))
    older_revisions = {script.down_revision for script in scripts.walk_revisions()}
    if revision in older_revisions:
        raise UnavailableError("migration_required", "The schema is outdated; run `atajo migrate`.")
