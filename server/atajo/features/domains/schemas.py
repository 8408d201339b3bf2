from atajo.core.schemas import ApiModel, RequestModel, Timestamp
from atajo.models.domain import CheckFailure, DomainStatus


class DomainCreate(RequestModel):
    hostname: str


class DomainResponse(ApiModel):
    id: int
    hostname: str
    # `hostname` with its international labels in Unicode.
    display_hostname: str
    status: DomainStatus
    verify_record_name: str
    verify_token: str
    verified_at: Timestamp | None
    check_failure: CheckFailure | None
    # The value of the CNAME record that routes visitors to this service.
    routing_target: str
    is_routed: bool
    # Whether the hostname points at another server, whose website repointing would take offline.
    has_website: bool
    # An alternative to repointing that website's hostname.
    suggested_hostname: str | None
