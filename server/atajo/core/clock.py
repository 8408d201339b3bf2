from datetime import UTC, datetime, timedelta, timezone

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
ECUADOR_TIME_ZONE = timezone(timedelta(hours=-5))


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_epoch_milliseconds(value: datetime) -> int:
    return (value - EPOCH) // timedelta(milliseconds=1)
