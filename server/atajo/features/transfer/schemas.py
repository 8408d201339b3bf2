from enum import StrEnum

from atajo.core.schemas import ApiModel, Timestamp


class RowOutcome(StrEnum):
    CREATED = "created"
    SKIPPED = "skipped"
    REFUSED = "refused"


class ImportRowResponse(ApiModel):
    line: int
    outcome: RowOutcome
    title: str | None
    long_url: str
    # Null if the row is invalid, or has no slug of its own and none has been generated.
    short_url: str | None
    # An error code and its technical message, unless the row is created.
    reason: str | None
    message: str | None


class ImportResponse(ApiModel):
    """In a dry run, "created" means that the row would be created."""

    is_dry_run: bool
    created_count: int
    skipped_count: int
    refused_count: int
    # Hosts of short links in the file that are not the member's verified domains.
    unverified_hosts: list[str]
    # When the daily limit resets, if it refused any row.
    limit_reset_at: Timestamp | None
    rows: list[ImportRowResponse]
