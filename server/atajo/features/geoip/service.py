"""Replaces the IP range table in one transaction."""

import gzip
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from itertools import islice
from pathlib import Path
from tempfile import TemporaryDirectory

from psycopg import Cursor
from sqlalchemy import text
from sqlmodel import Session, col, select

from atajo.adapters.geoip import GeoipSource
from atajo.core.database import AdvisoryLock, acquire_lock
from atajo.core.errors import InvalidInputError
from atajo.features.geoip.parser import IpRangeRow, parse_ranges
from atajo.models.geoip import GeoipImport

BATCH_ROW_COUNT = 10_000
PROGRESS_ROW_COUNT = 25 * BATCH_ROW_COUNT
# A plain file that is cut at the end of a line shows no other sign of truncation.
MAX_LOST_RANGE_COUNT = 1_000_000

COPY_RANGES = (
    "COPY ip_ranges_import (start_address, end_address, country, region, city) FROM STDIN (FREEZE)"
)
# Look-ups wait only for the last three statements, which take milliseconds. They would
# also queue behind a DROP that waits for a running backup, hence the timeout.
SWAP_TABLES = text("""
    ALTER TABLE ip_ranges_import ADD CONSTRAINT ip_ranges_import_pkey PRIMARY KEY (start_address);
    ANALYZE ip_ranges_import;
    SET LOCAL lock_timeout = '10s';
    DROP TABLE ip_ranges;
    ALTER TABLE ip_ranges_import RENAME TO ip_ranges;
    ALTER TABLE ip_ranges RENAME CONSTRAINT ip_ranges_import_pkey TO ip_ranges_pkey
""")

# Receives the number of ranges read so far. An exception from it cancels the import.
ProgressCallback = Callable[[int], None]


@contextmanager
def download_file(source: GeoipSource) -> Iterator[Path]:
    with TemporaryDirectory() as directory:
        path = Path(directory) / "dbip.csv.gz"
        with path.open("wb") as file:
            file.writelines(source.download())
        yield path


def import_file(
    session: Session, path: Path, report_progress: ProgressCallback, allow_smaller: bool = False
) -> int:
    """Return the number of ranges. After an error, the previous ranges remain."""
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    acquire_lock(session.connection(), AdvisoryLock.GEOIP_IMPORT)
    session.connection().execute(text("CREATE TABLE ip_ranges_import (LIKE ip_ranges)"))
    with open_file(path, "rb") as lines:
        range_count = copy_ranges(session, parse_ranges(lines), report_progress)
    if range_count == 0:
        raise InvalidInputError("geoip_malformed", "Line 1: the file has no ranges")
    if not allow_smaller:
        validate_range_count(session, range_count)
    session.connection().execute(SWAP_TABLES)
    session.add(GeoipImport(range_count=range_count))
    session.commit()
    return range_count


def validate_range_count(session: Session, range_count: int) -> None:
    newest_first = col(GeoipImport.imported_at).desc()
    previous_count = session.exec(select(GeoipImport.range_count).order_by(newest_first)).first()
    if previous_count and previous_count - range_count > MAX_LOST_RANGE_COUNT:
        raise InvalidInputError(
            "geoip_malformed",
            f"Line {range_count}: the file ends here and the previous one had {previous_count} "
            "ranges, so it may be truncated. Pass --allow-smaller if it is complete.",
        )


def copy_ranges(
    session: Session, rows: Iterator[IpRangeRow], report_progress: ProgressCallback
) -> int:
    """Send one COPY per batch: within a COPY, libpq buffers whatever the server has not read."""
    range_count = 0
    cursor: Cursor = session.connection().connection.cursor()  # type: ignore[assignment]
    while batch := list(islice(rows, BATCH_ROW_COUNT)):
        with cursor.copy(COPY_RANGES) as copy:
            for row in batch:
                copy.write_row(row)
        range_count += len(batch)
        if range_count % PROGRESS_ROW_COUNT == 0:
            report_progress(range_count)
    return range_count
