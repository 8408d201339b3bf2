import logging
from datetime import timedelta

from sqlmodel import col, select

from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.core.database import AdvisoryLock, acquire_lock
from atajo.features.geoip.service import download_file, import_file
from atajo.jobs import Job
from atajo.models.geoip import GeoipImport

logger = logging.getLogger(__name__)

MAX_DATA_AGE = timedelta(days=30)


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
            import_file(session, path, lambda count: logger.info("Read %d IP ranges.", count))


JOBS = [Job(update_outdated_ranges, timedelta(hours=1))]
