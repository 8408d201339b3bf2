"""deploy/Caddyfile in front of the real server, on loopback with Caddy's internal issuer."""

import os
import shutil
import socket
import ssl
import subprocess
import threading
from contextlib import closing
from pathlib import Path

import httpx
import pytest
import uvicorn

from tests.factories import create_link, create_verified_domain
from tests.waiting import wait_until

pytestmark = pytest.mark.skipif(shutil.which("caddy") is None, reason="Caddy is not installed.")

CADDYFILE_PATH = Path(__file__).parents[3] / "deploy" / "Caddyfile"
LOOPBACK_OPTIONS = """{{
    local_certs
    skip_install_trust
    admin off
    default_bind 127.0.0.1
    http_port {http_port}
    https_port {https_port}
"""


class CaddyProxy:
    def __init__(self, directory):
        self.directory = directory
        self.log_path = directory / "caddy.log"
        with closing(bind_socket()) as http_socket, closing(bind_socket()) as https_socket:
            self.http_port = http_socket.getsockname()[1]
            self.https_port = https_socket.getsockname()[1]

    def start(self, upstream_port):
        options = LOOPBACK_OPTIONS.format(http_port=self.http_port, https_port=self.https_port)
        config = CADDYFILE_PATH.read_text().replace("{\n", options, 1)
        (self.directory / "Caddyfile").write_text(config)
        environment = {
            "PATH": os.environ["PATH"],
            "ATAJO_UPSTREAM": f"127.0.0.1:{upstream_port}",
            **dict.fromkeys(["HOME", "XDG_DATA_HOME", "XDG_CONFIG_HOME"], str(self.directory)),
        }
        with self.log_path.open("w") as log:
            return subprocess.Popen(
                ["caddy", "run"], cwd=self.directory, env=environment, stderr=log
            )

    def get_https(self, hostname, path):
        root_path = self.directory / "caddy/pki/authorities/local/root.crt"
        with httpx.Client(
            verify=ssl.create_default_context(cafile=root_path), trust_env=False, timeout=30
        ) as client:
            return client.get(
                f"https://127.0.0.1:{self.https_port}{path}",
                headers={"Host": hostname},
                extensions={"sni_hostname": hostname},
            )


def bind_socket():
    return socket.create_server(("127.0.0.1", 0))


@pytest.fixture
def upstream_port(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, ws="none"))
    with closing(bind_socket()) as listener:
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            thread.join()


@pytest.fixture
def proxy(upstream_port, tmp_path):
    proxy = CaddyProxy(tmp_path)
    with proxy.start(upstream_port) as process:
        try:
            wait_until(lambda: "serving initial configuration" in proxy.log_path.read_text())
            yield proxy
        finally:
            process.terminate()


def test_link_redirects_over_https_on_verified_domain(proxy, session, member):
    create_verified_domain(session, member, "go.example.com")
    link = create_link(session, member, domain="go.example.com", slug="menu")

    assert proxy.get_https("go.example.com", "/menu").headers["location"] == link.long_url


def test_pending_domain_gets_no_certificate(proxy, session, member):
    create_verified_domain(session, member, "go.example.com", verified_at=None)

    with pytest.raises(httpx.ConnectError, match="TLSV1_ALERT_INTERNAL_ERROR"):
        proxy.get_https("go.example.com", "/menu")


def test_http_request_redirects_to_https(proxy):
    response = httpx.get(
        f"http://127.0.0.1:{proxy.http_port}/menu?qr=1",
        headers={"Host": "go.example.com"},
        trust_env=False,
    )

    assert response.headers["location"] == "https://go.example.com/menu?qr=1"


@pytest.mark.parametrize(
    "path",
    ["/app/tls/ask?domain=atajo.example", "/app/%74ls/ask?domain=atajo.example", "/app/metrics"],
)
def test_internal_path_is_not_proxied(proxy, path):
    response = proxy.get_https("atajo.example", path)

    assert (response.status_code, response.content) == (404, b"")


def test_api_is_proxied_on_default_domain(proxy):
    assert proxy.get_https("atajo.example", "/api/explore").json()["items"] == []
