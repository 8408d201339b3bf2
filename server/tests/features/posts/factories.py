from atajo.core.clock import get_current_time
from tests.factories import create_link


def create_post(session, owner, **columns):
    return create_link(session, owner, **{"published_at": get_current_time(), **columns})


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]
