"""What a process needs to do any work: shared by the server, the worker and the commands."""

from dataclasses import dataclass, field
from threading import Event

from sqlalchemy import Engine
from sqlmodel import Session

from atajo.adapters.container import Adapters
from atajo.core.database import create_database_engine, set_connection_parameters
from atajo.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    adapters: Adapters
    engine: Engine
    # Shares the pool of `engine`.
    autocommit_engine: Engine
    shutdown_event: Event = field(default_factory=Event)
    # Set while a server process cannot connect to the database.
    database_outage: Event = field(default_factory=Event)

    def open_session(self, autocommit: bool = False) -> Session:
        engine = self.autocommit_engine if autocommit else self.engine
        # Rows stay readable after a commit, without a query that would begin a new transaction.
        return Session(engine, expire_on_commit=False)


def create_context(settings: Settings, adapters: Adapters) -> AppContext:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    # The default work_mem spills the statistics to disk, and JIT compilation outlasts any query.
    set_connection_parameters(engine, work_mem="64MB", jit="off")
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    return AppContext(settings, adapters, engine, autocommit_engine)
