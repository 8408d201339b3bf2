"""Changes after which no server may redirect a link to `DESTINATION_URL`."""

from collections.abc import Callable

from atajo.features.moderation.blocked_hosts import add_blocked_hosts
from dev.faults.deployment import DESTINATION_HOST, DESTINATION_URL, CreatedLink, Deployment


def edit_link(deployment: Deployment, link: CreatedLink) -> None:
    link.api.patch(f"/links/{link.id}", json={"longUrl": f"{DESTINATION_URL}/new"})


def pause_link(deployment: Deployment, link: CreatedLink) -> None:
    link.api.patch(f"/links/{link.id}", json={"isPaused": True})


def delete_link(deployment: Deployment, link: CreatedLink) -> None:
    link.api.delete(f"/links/{link.id}")


def delete_account(deployment: Deployment, link: CreatedLink) -> None:
    link.api.post("/me/deletion")


def block_destination(deployment: Deployment, link: CreatedLink) -> None:
    with deployment.context.open_session() as session:
        add_blocked_hosts(session, [DESTINATION_HOST])


Change = Callable[[Deployment, CreatedLink], None]

# The block comes last, because it refuses every later link.
CHANGES: list[Change] = [edit_link, pause_link, delete_link, delete_account, block_destination]
