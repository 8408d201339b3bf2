"""Two servers and two job workers on one database, which they reach through a proxy."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from secrets import token_hex

import httpx

from atajo.context import AppContext, create_context
from atajo.features.auth.sessions import create_session_token
from atajo.models.link import LinkCounter
from atajo.models.user import User
from dev.fakes.container import create_fake_adapters
from dev.faults.proxy import DatabaseProxy, run_proxy
from dev.faults.traffic import REQUEST_TIMEOUT_SECONDS
from dev.processes import (
    ATAJO_COMMAND,
    ServerProcess,
    build_environment,
    run_process,
    run_server,
)
from dev.settings import create_dev_settings

PROCESS_COUNT = 2
# The workers' preview fetcher refuses a loopback address, so they contact nothing.
DESTINATION_HOST = "127.0.0.1"
DESTINATION_URL = f"http://{DESTINATION_HOST}/menu"


@dataclass(frozen=True)
class CreatedLink:
    id: int
    # The link's address on each server.
    urls: list[str]
    # Its owner's API client, on the first server.
    api: httpx.Client


@dataclass(frozen=True)
class Deployment:
    # Connects to the database directly, so it works during an outage.
    context: AppContext
    proxy: DatabaseProxy
    servers: list[ServerProcess]
    visitor: httpx.Client
    stack: ExitStack

    def sign_in_member(self) -> httpx.Client:
        """Return the API client of a new member."""
        with self.context.open_session() as session:
            member = User(username=f"member_{token_hex(4)}")
            session.add(member)
            session.flush()
            token = create_session_token(session, self.context.settings, member)
            session.commit()
        client = create_client(f"{self.servers[0].url}/api")
        client.headers["Authorization"] = f"Bearer {token}"
        return self.stack.enter_context(client)

    def create_cached_link(self) -> CreatedLink:
        api = self.sign_in_member()
        link = api.post("/links", json={"longUrl": DESTINATION_URL}).raise_for_status().json()
        urls = [f"{server.url}/{link['slug']}" for server in self.servers]
        for url in urls:
            self.visitor.head(url)
        return CreatedLink(link["id"], urls, api)

    def list_locations(self, link: CreatedLink) -> list[str | None]:
        """Return where each server redirects `link`, without counting a click."""
        return [self.visitor.head(url).headers.get("location") for url in link.urls]

    def get_readiness_statuses(self) -> set[int]:
        urls = [f"{server.url}/app/health/ready" for server in self.servers]
        return {self.visitor.get(url).status_code for url in urls}

    def get_click_count(self, link: CreatedLink) -> int:
        with self.context.open_session() as session:
            return session.get_one(LinkCounter, link.id).click_count


def create_client(base_url: str = "") -> httpx.Client:
    return httpx.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)


@contextmanager
def run_deployment(database_url: str, **variables: str) -> Iterator[Deployment]:
    """`variables` are further environment variables of every process."""
    with ExitStack() as stack:
        proxy = stack.enter_context(run_proxy(database_url))
        environment = build_environment(proxy.database_url, **variables)
        for _ in range(PROCESS_COUNT):
            stack.enter_context(run_process([*ATAJO_COMMAND, "worker"], environment))
        servers = [stack.enter_context(run_server(environment)) for _ in range(PROCESS_COUNT)]
        settings = create_dev_settings(database_url, environment["SHORT_BASE_URL"])
        context = create_context(settings, create_fake_adapters())
        stack.callback(context.engine.dispose)
        yield Deployment(context, proxy, servers, stack.enter_context(create_client()), stack)
