from atajo.core.schemas import ApiModel, RequestModel, Timestamp
from atajo.models.domain import CheckFailure, DomainStatus


class DomainCreate(RequestModel):
    hostname: str


class DomainResponse(ApiModel):
    id: int
    hostname: str
    status: DomainStatus
    verify_record_name: str
    verify_token: str
    verified_at: Timestamp | None
    check_failure: CheckFailure | None
    # The value of the CNAME record that routes visitors to this service.
    routing_target: str
    is_routed: bool
    # Set while the hostname serves another website.
    suggested_hostname: str | None
