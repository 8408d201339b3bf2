from sqlalchemy import text
from sqlmodel import Session, col, delete, select

from atajo.core.clock import get_current_time
from atajo.features.deletion.service import GRACE_PERIOD
from atajo.models.click import CLICK_TABLES
from atajo.models.link import Link, LinkCounter
from atajo.models.user import User

# One statement, so that no other transaction ever sees a printed slug as free. The tombstone is
# a new row: the old row's dependents cascade, and no column can carry over by oversight.
REPLACE_LINKS_WITH_TOMBSTONES = text("""
    WITH erased AS (DELETE FROM links WHERE owner_id = :owner_id RETURNING domain, slug)
    INSERT INTO links (
        domain, slug, long_url, destination_hosts, tags, is_custom_title, is_custom_slug,
        deleted_at, created_at, updated_at
    )
    SELECT domain, slug, '', '{}', '{}', false, false, :now, :now, :now FROM erased
""")


def erase_next_due_user(session: Session) -> bool:
    """Erase one account whose grace period has ended. Return whether there was one."""
    user = session.exec(
        select(User)
        .where(col(User.deletion_requested_at) <= get_current_time() - GRACE_PERIOD)
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if user is None:
        return False
    # The click tables have no foreign keys. Without its counter, a link gets no further clicks.
    session.exec(delete(LinkCounter).where(col(LinkCounter.owner_id) == user.id))
    link_ids = select(Link.id).where(Link.owner_id == user.id)
    for table in CLICK_TABLES:
        session.exec(delete(table).where(col(table.link_id).in_(link_ids)))
    parameters = {"owner_id": user.id, "now": get_current_time()}
    session.connection().execute(REPLACE_LINKS_WITH_TOMBSTONES, parameters)
    session.delete(user)
    session.commit()
    return True
