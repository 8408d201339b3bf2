from datetime import UTC, datetime, timedelta

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_epoch_milliseconds(value: datetime) -> int:
    return (value - EPOCH) // timedelta(milliseconds=1)
