from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class SriMessage:
    code: str
    text: str

    def __str__(self) -> str:
        return f"{self.code}: {self.text}"


@dataclass(frozen=True)
class Reception:
    is_received: bool
    errors: list[SriMessage]


@dataclass(frozen=True)
class Authorization:
    """SRI's decision on one submission of a document."""

    is_authorized: bool
    decided_at: datetime | None
    errors: list[SriMessage]


class SriClient(Protocol):
    """`submit` and `get_authorizations` raise UnavailableError when SRI gives no answer."""

    def sign(self, document: bytes) -> bytes: ...

    def submit(self, signed_document: bytes) -> Reception: ...

    def get_authorizations(self, access_key: str) -> list[Authorization]: ...
