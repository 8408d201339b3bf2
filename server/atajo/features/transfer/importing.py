from datetime import timedelta
from uuid import UUID

from sqlmodel import Session

from atajo.core.errors import AppError
from atajo.core.settings import Settings
from atajo.features.links.creation import create_slug_taken_error
from atajo.features.links.destinations import DestinationPolicy, load_destination_policy
from atajo.features.links.insertion import insert_links
from atajo.features.links.quota import consume_quota, create_quota_error
from atajo.features.links.rules import lock_usable_domains
from atajo.features.transfer.candidates import Candidate, CandidateReader, RowError
from atajo.features.transfer.existing_links import load_existing_links
from atajo.features.transfer.report import build_report
from atajo.features.transfer.schemas import ImportResponse
from atajo.features.transfer.table import Table
from atajo.models.link import DEFAULT_DOMAIN

# Spacing the previews keeps a large import from delaying everyone else's new links.
PREVIEW_INTERVAL = timedelta(milliseconds=500)


def import_table(
    session: Session, settings: Settings, owner_id: UUID, table: Table, is_dry_run: bool
) -> ImportResponse:
    reader = CandidateReader(table, owner_id, lock_usable_domains(session, owner_id))
    candidates, errors = reader.read_rows()
    hostnames = {address.hostname for candidate in candidates for address in candidate.addresses}
    policy = load_destination_policy(session, hostnames)
    accepted, conflicts = select_candidates(session, settings, owner_id, candidates, policy)
    errors += conflicts
    if is_dry_run:
        session.rollback()
    else:
        accepted, conflicts = insert_candidates(session, accepted)
        errors += conflicts
        consume_quota(session, settings, owner_id, sum(map(counts_toward_limit, accepted)))
        session.commit()
    unverified_hosts = sorted(reader.original_hosts - policy.short_link_hosts)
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
    quota_error = create_quota_error(settings)
    links = [candidate.link for candidate in candidates]
    existing_links = load_existing_links(session, owner_id, links)
    accepted, errors = [], []
    for candidate in candidates:
        try:
            existing_links.validate_new(candidate)
            for address in candidate.addresses:
                policy.validate(address)
        except AppError as error:
            errors.append(build_row_error(candidate, error))
            continue
        if counts_toward_limit(candidate):
            if remaining_count <= 0:
                errors.append(build_row_error(candidate, quota_error))
                continue
            remaining_count -= 1
        existing_links.add_link(candidate.link)
        accepted.append(candidate)
    return accepted, errors


def insert_candidates(
    session: Session, candidates: list[Candidate]
) -> tuple[list[Candidate], list[RowError]]:
    """The errors are the rows whose slug another member has taken since it was checked."""
    insert_links(session, [candidate.link for candidate in candidates], PREVIEW_INTERVAL)
    inserted = [candidate for candidate in candidates if candidate.link.id is not None]
    errors = [
        build_row_error(candidate, create_slug_taken_error())
        for candidate in candidates
        if candidate.link.id is None
    ]
    return inserted, errors


def counts_toward_limit(candidate: Candidate) -> bool:
    """A link on the member's own domain already exists in print, so it is exempt."""
    return candidate.link.domain == DEFAULT_DOMAIN


def build_row_error(candidate: Candidate, error: AppError) -> RowError:
    return RowError(candidate.row, error.code, error.message, candidate.link)
