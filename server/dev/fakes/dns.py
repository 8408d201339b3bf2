from atajo.adapters.dns import DnsUnavailableError, RecordType


class FakeDnsResolver:
    def __init__(self) -> None:
        self.records: dict[tuple[str, RecordType], list[str]] = {}
        self.is_unavailable = False

    def resolve(self, hostname: str, record_type: RecordType) -> list[str]:
        if self.is_unavailable:
            raise DnsUnavailableError(hostname)
        return self.records.get((hostname, record_type), [])
