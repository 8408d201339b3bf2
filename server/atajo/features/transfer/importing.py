from collections import Counter
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session

from atajo.core.errors import AppError
from atajo.core.settings import Settings
from atajo.core.urls import MAX_URL_LENGTH
from atajo.features.links.creation import create_slug_taken_error
from atajo.features.links.destinations import DestinationPolicy, load_destination_policy
from atajo.features.links.insertion import insert_links
from atajo.features.links.quota import consume_quota, create_quota_error, get_daily_limit
from atajo.features.links.rules import lock_usable_domains
from atajo.features.links.short_urls import build_short_url
from atajo.features.transfer.candidates import Candidate, CandidateReader, RowError
from atajo.features.transfer.csv_table import Table
from atajo.features.transfer.existing_links import load_existing_links
from atajo.features.transfer.schemas import ImportResponse, ImportRowResponse, RowOutcome
from atajo.models.link import DEFAULT_DOMAIN

SKIP_REASONS = ("already_imported", "deleted_in_source")
# Spacing the previews keeps a large import from delaying everyone else's new links.
PREVIEW_INTERVAL = timedelta(milliseconds=500)


def import_table(
    session: Session, settings: Settings, owner_id: UUID, table: Table, is_dry_run: bool
) -> ImportResponse:
    reader = CandidateReader(table, owner_id, lock_usable_domains(session, owner_id))
    candidates, errors = reader.read_rows()
    hostnames = {candidate.destination.hostname for candidate in candidates}
    policy = load_destination_policy(session, hostnames)
    accepted, refusals = select_candidates(session, settings, owner_id, candidates, policy)
    errors += refusals
    if is_dry_run:
        session.rollback()
    else:
        insert_links(session, [candidate.link for candidate in accepted], PREVIEW_INTERVAL)
        # Another member may have taken a slug since it was checked.
        errors += [
            build_row_error(candidate, create_slug_taken_error())
            for candidate in accepted
            if candidate.link.id is None
        ]
        accepted = [candidate for candidate in accepted if candidate.link.id is not None]
        consume_quota(session, settings, owner_id, sum(map(counts_toward_limit, accepted)))
        session.commit()

    original_hosts = {
        candidate.original_host for candidate in candidates if candidate.original_host
    }
    unverified_hosts = sorted(original_hosts - policy.short_link_hosts)
    return build_report(settings, accepted, errors, unverified_hosts, is_dry_run)


def select_candidates(
    session: Session,
    settings: Settings,
    owner_id: UUID,
    candidates: list[Candidate],
    policy: DestinationPolicy,
) -> tuple[list[Candidate], list[RowError]]:
    # This also makes a concurrent import of the same file wait, and then see these links.
    remaining_count = consume_quota(session, settings, owner_id, 0)
    existing_links = load_existing_links(session, owner_id, [each.link for each in candidates])
    accepted, errors = [], []
    for candidate in candidates:
        try:
            existing_links.validate_new(candidate.link)
            policy.validate(candidate.destination)
            if counts_toward_limit(candidate) and remaining_count <= 0:
                raise create_quota_error(settings)
        except AppError as error:
            errors.append(build_row_error(candidate, error))
            continue
        remaining_count -= counts_toward_limit(candidate)
        existing_links.add(candidate.link)
        accepted.append(candidate)
    return accepted, errors


def counts_toward_limit(candidate: Candidate) -> bool:
    """A link on the member's own domain already exists in print, so it is exempt."""
    return candidate.link.domain == DEFAULT_DOMAIN


def build_row_error(candidate: Candidate, error: AppError) -> RowError:
    return RowError(candidate.line_number, candidate.link.long_url, error)


def build_report(
    settings: Settings,
    accepted: list[Candidate],
    errors: list[RowError],
    unverified_hosts: list[str],
    is_dry_run: bool,
) -> ImportResponse:
    rows = [
        *(build_created_row(settings, each) for each in accepted),
        *map(build_error_row, errors),
    ]
    counts = Counter(row.outcome for row in rows)
    is_limited = any(row.reason == "daily_limit_reached" for row in rows)
    return ImportResponse(
        is_dry_run=is_dry_run,
        created_count=counts[RowOutcome.CREATED],
        skipped_count=counts[RowOutcome.SKIPPED],
        refused_count=counts[RowOutcome.REFUSED],
        unverified_hosts=unverified_hosts,
        limit_reset_at=get_daily_limit(settings).get_reset_time() if is_limited else None,
        rows=sorted(rows, key=lambda row: row.line),
    )


def build_created_row(settings: Settings, candidate: Candidate) -> ImportRowResponse:
    link = candidate.link
    return ImportRowResponse(
        line=candidate.line_number,
        outcome=RowOutcome.CREATED,
        long_url=link.long_url,
        short_url=build_short_url(settings, link.domain, link.slug) if link.slug else None,
        reason=None,
        message=None,
    )


def build_error_row(row_error: RowError) -> ImportRowResponse:
    error = row_error.error
    return ImportRowResponse(
        line=row_error.line_number,
        outcome=RowOutcome.SKIPPED if error.code in SKIP_REASONS else RowOutcome.REFUSED,
        long_url=row_error.long_url[:MAX_URL_LENGTH],
        short_url=None,
        reason=error.code,
        message=error.message,
    )
