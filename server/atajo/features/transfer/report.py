"""The outcome of an import, row by row."""

from collections import Counter
from operator import attrgetter

from atajo.core.settings import Settings
from atajo.core.urls import MAX_URL_LENGTH
from atajo.features.links.insertion import NewLink
from atajo.features.links.labels import normalize_title
from atajo.features.links.quota import get_daily_limit
from atajo.features.links.short_urls import build_short_url
from atajo.features.transfer.candidates import Candidate, RowError
from atajo.features.transfer.schemas import ImportResponse, ImportRowResponse, RowOutcome

SKIP_REASONS = ("already_imported", "deleted_in_source")


def build_report(
    settings: Settings,
    accepted: list[Candidate],
    errors: list[RowError],
    unverified_hosts: list[str],
    is_dry_run: bool,
) -> ImportResponse:
    rows = [build_created_row(settings, candidate) for candidate in accepted]
    rows += [build_error_row(settings, error) for error in errors]
    outcome_counts = Counter(row.outcome for row in rows)
    is_limited = any(error.code == "daily_limit_reached" for error in errors)
    return ImportResponse(
        is_dry_run=is_dry_run,
        created_count=outcome_counts[RowOutcome.CREATED],
        skipped_count=outcome_counts[RowOutcome.SKIPPED],
        refused_count=outcome_counts[RowOutcome.REFUSED],
        unverified_hosts=unverified_hosts,
        limit_reset_at=get_daily_limit(settings).get_reset_time() if is_limited else None,
        rows=sorted(rows, key=attrgetter("line")),
    )


def build_created_row(settings: Settings, candidate: Candidate) -> ImportRowResponse:
    link = candidate.link
    return ImportRowResponse(
        line=candidate.row.line_number,
        outcome=RowOutcome.CREATED,
        title=link.title,
        long_url=link.long_url,
        short_url=find_short_url(settings, link),
        reason=None,
        message=None,
    )


def build_error_row(settings: Settings, error: RowError) -> ImportRowResponse:
    row, link = error.row, error.link
    return ImportRowResponse(
        line=row.line_number,
        outcome=RowOutcome.SKIPPED if error.code in SKIP_REASONS else RowOutcome.REFUSED,
        title=link.title if link else normalize_title(row.title),
        long_url=link.long_url if link else row.long_url[:MAX_URL_LENGTH],
        short_url=find_short_url(settings, link) if link else None,
        reason=error.code,
        message=error.message,
    )


def find_short_url(settings: Settings, link: NewLink) -> str | None:
    return build_short_url(settings, link.domain, link.slug) if link.slug else None
