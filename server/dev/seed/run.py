from sqlmodel import select

from atajo.context import AppContext
from atajo.models.user import User
from dev.seed.business import seed_business
from dev.seed.clicks import seed_clicks
from dev.seed.domains import seed_domains
from dev.seed.geoip import seed_geoip
from dev.seed.links import seed_links
from dev.seed.members import seed_members
from dev.seed.posts import seed_posts
from dev.seed.previews import seed_previews


def seed_empty_database(context: AppContext) -> None:
    """Insert the sample data, unless the database already has a member."""
    with context.open_session() as session:
        if session.exec(select(User.id).limit(1)).first():
            return
    seed_members(context)
    seed_domains(context)
    seed_geoip(context)
    seed_links(context)
    seed_previews(context)
    seed_clicks(context)
    seed_posts(context)
    seed_business(context)
