from atajo.core.schemas import ApiModel, MessageText, RequestModel, Timestamp
from atajo.models.support import TicketStatus


class TicketCreate(RequestModel):
    message: MessageText


class TicketResponse(ApiModel):
    id: int
    message: str
    status: TicketStatus
    created_at: Timestamp
