from collections.abc import Collection, Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from atajo.core.errors import InvalidInputError, NotFoundError
from atajo.core.notifications import notify_all_links_changed
from atajo.core.text_files import decode_text_file
from atajo.core.urls import parse_web_address
from atajo.models.moderation import BlockedHost

# The first field of a line in a hosts file.
SINK_ADDRESSES = ("0.0.0.0", "127.0.0.1")


def parse_host(text: str) -> str:
    return parse_web_address(text.removeprefix("*."), "host").hostname


def parse_host_list(content: bytes) -> set[str]:
    """Read one host or URL per line, or a hosts file. `#` starts a comment."""
    text = decode_text_file(content)
    if text is None:
        raise InvalidInputError("host_list_invalid", "The file is not text.")
    hostnames = set()
    for line_number, line in enumerate(text.splitlines(), start=1):
        fields = line.partition("#")[0].split()
        if fields and fields[0] in SINK_ADDRESSES:
            fields = [field for field in fields[1:] if "." in field and field not in SINK_ADDRESSES]
        try:
            hostnames.update(parse_host(field.strip('",;')) for field in fields)
        except InvalidInputError as error:
            message = f"Line {line_number}, {line!r}: {error.message} Nothing was imported."
            raise InvalidInputError("host_list_invalid", message) from error
    return hostnames


def add_blocked_hosts(session: Session, hostnames: Collection[str]) -> int:
    """Return how many of `hostnames` were not blocked before."""
    if not hostnames:
        return 0
    statement = insert(BlockedHost).on_conflict_do_nothing().returning(col(BlockedHost.hostname))
    rows = [{"hostname": hostname} for hostname in sorted(hostnames)]
    added_count = len(session.connection().execute(statement, rows).all())
    if added_count:
        notify_all_links_changed(session)
    session.commit()
    return added_count


def remove_blocked_host(session: Session, hostname: str) -> None:
    blocked_host = session.get(BlockedHost, hostname)
    if blocked_host is None:
        raise NotFoundError("host_not_blocked", f"{hostname} is not in the block list.")
    session.delete(blocked_host)
    notify_all_links_changed(session)
    session.commit()


def list_blocked_hosts(session: Session) -> Sequence[str]:
    return session.exec(select(BlockedHost.hostname).order_by(BlockedHost.hostname)).all()
