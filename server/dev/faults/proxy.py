"""A loopback TCP proxy in front of PostgreSQL, which makes an outage without stopping it."""

import select
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from enum import StrEnum
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

import psycopg
from sqlalchemy import make_url

POLL_INTERVAL_SECONDS = 0.02


class Outage(StrEnum):
    # Connections end at once, as when PostgreSQL stops.
    CLOSED = "closed"
    # Connections stay open and nothing answers, as when the host hangs.
    STALLED = "stalled"


class DatabaseProxy(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, database_url: str) -> None:
        super().__init__(("127.0.0.1", 0), RelayHandler)
        with psycopg.connect(database_url) as connection:
            self.upstream_host, self.upstream_port = connection.info.host, connection.info.port
        url = make_url(database_url).difference_update_query(["host", "port"])
        url = url.set(host="127.0.0.1", port=self.server_address[1])
        self.database_url = url.render_as_string(hide_password=False)
        self.is_closed = False
        self.forwarding_event = Event()
        self.forwarding_event.set()

    def connect_upstream(self) -> socket.socket:
        if not self.upstream_host.startswith("/"):
            return socket.create_connection((self.upstream_host, self.upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self.upstream_host}/.s.PGSQL.{self.upstream_port}")
        return upstream

    @contextmanager
    def simulate_outage(self, outage: Outage) -> Iterator[None]:
        if outage is Outage.CLOSED:
            self.is_closed = True
        else:
            self.forwarding_event.clear()
        try:
            yield
        finally:
            self.is_closed = False
            self.forwarding_event.set()


class RelayHandler(BaseRequestHandler):
    server: DatabaseProxy

    def handle(self) -> None:
        self.request.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        with suppress(OSError), self.server.connect_upstream() as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while not self.server.is_closed:
                for source in select.select(list(peers), [], [], POLL_INTERVAL_SECONDS)[0]:
                    self.server.forwarding_event.wait()
                    data = source.recv(65536)
                    if not data or self.server.is_closed:
                        return
                    peers[source].sendall(data)


@contextmanager
def run_proxy(database_url: str) -> Iterator[DatabaseProxy]:
    with DatabaseProxy(database_url) as proxy:
        Thread(target=proxy.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
