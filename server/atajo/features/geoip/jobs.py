import logging
from contextlib import suppress
from datetime import timedelta
from functools import partial

from sqlmodel import col, select

from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.core.database import AdvisoryLock, acquire_lock
from atajo.features.geoip.service import download_file, import_file
from atajo.jobs import Job
from atajo.models.geoip import GeoipImport

logger = logging.getLogger(__name__)

MAX_DATA_AGE = timedelta(days=30)


class ImportCancelledError(Exception):
    """The worker is shutting down."""


def update_outdated_ranges(context: AppContext) -> None:
    if not context.settings.geoip_auto_update:
        return
    select_recent_import = select(GeoipImport).where(
        col(GeoipImport.imported_at) > get_current_time() - MAX_DATA_AGE
    )
    with context.open_session() as session:
        if session.exec(select_recent_import).first():
            return
    with download_file(context.adapters.geoip_source) as path, context.open_session() as session:
        acquire_lock(session.connection(), AdvisoryLock.GEOIP_IMPORT)
        # Another worker may have imported during the download.
        if session.exec(select_recent_import).first() is None:
            with suppress(ImportCancelledError):
                range_count = import_file(session, path, partial(cancel_on_shutdown, context))
                logger.info("Imported %d IP ranges.", range_count)


def cancel_on_shutdown(context: AppContext, range_count: int) -> None:
    if context.shutdown_event.is_set():
        logger.info("Cancelled the import after %d IP ranges.", range_count)
        raise ImportCancelledError


JOBS = [Job(update_outdated_ranges, timedelta(hours=1))]
