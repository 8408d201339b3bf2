from pydantic import Field

from atajo.core.schemas import ApiModel, RequestModel, Timestamp
from atajo.models.moderation import ReportReason

MAX_COMMENT_LENGTH = 1000


class ReportCreate(RequestModel):
    reason: ReportReason
    comment: str = Field(default="", max_length=MAX_COMMENT_LENGTH)


class BlockResponse(ApiModel):
    username: str
    created_at: Timestamp
