"""The dnspython client against a DNS server on loopback."""

import socketserver
import threading

import dns.message
import dns.rcode
import dns.resolver
import dns.rrset
import pytest

from atajo.adapters.dns import DnsUnavailableError, SystemDnsResolver

NAME = "_shortlink-verify.go.example.com"


class DnsHandler(socketserver.BaseRequestHandler):
    def handle(self):
        packet, connection = self.request
        if self.server.is_silent:
            return
        response = dns.message.make_response(dns.message.from_wire(packet))
        response.set_rcode(self.server.response_code)
        response.answer = self.server.answer
        connection.sendto(response.to_wire(), self.client_address)


class DnsServer(socketserver.UDPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), DnsHandler)
        self.answer = []
        self.response_code = dns.rcode.NOERROR
        self.is_silent = False

    def add_records(self, name, record_type, *values):
        self.answer.append(dns.rrset.from_text(f"{name}.", 60, "IN", record_type, *values))

    def create_resolver(self):
        resolver = dns.resolver.Resolver(configure=False)
        address, resolver.port = self.server_address
        resolver.nameservers = [address]
        return resolver


@pytest.fixture
def server():
    with DnsServer() as server:
        thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        yield server
        server.shutdown()
        thread.join()


@pytest.fixture
def resolver(server):
    return SystemDnsResolver(server.create_resolver, timeout_seconds=20)


def test_resolve_returns_every_txt_record(server, resolver):
    server.add_records(NAME, "TXT", '"v=spf1 -all"', '"token"')

    assert sorted(resolver.resolve(NAME, "TXT")) == ["token", "v=spf1 -all"]


def test_resolve_joins_split_txt_strings(server, resolver):
    server.add_records(NAME, "TXT", '"9f3c" "1a7b"')

    assert resolver.resolve(NAME, "TXT") == ["9f3c1a7b"]


def test_resolve_replaces_invalid_utf8_in_txt_record(server, resolver):
    server.add_records(NAME, "TXT", r'"a\255"')

    assert resolver.resolve(NAME, "TXT") == ["a\ufffd"]


def test_resolve_follows_cname_to_txt_record(server, resolver):
    server.add_records(NAME, "CNAME", "records.example.net.")
    server.add_records("records.example.net", "TXT", '"token"')

    assert resolver.resolve(NAME, "TXT") == ["token"]


@pytest.mark.parametrize(
    ("record_type", "value", "expected"),
    [
        ("CNAME", "Atajo.Example.", "atajo.example"),
        ("A", "192.0.2.1", "192.0.2.1"),
        ("AAAA", "2001:DB8:0::1", "2001:db8::1"),
    ],
)
def test_resolve_normalizes_value(server, resolver, record_type, value, expected):
    server.add_records("go.example.com", record_type, value)

    assert resolver.resolve("go.example.com", record_type) == [expected]


@pytest.mark.parametrize("response_code", [dns.rcode.NXDOMAIN, dns.rcode.NOERROR])
def test_resolve_returns_nothing_for_missing_record(server, resolver, response_code):
    server.response_code = response_code

    assert resolver.resolve(NAME, "TXT") == []


@pytest.mark.parametrize("response_code", [dns.rcode.SERVFAIL, dns.rcode.REFUSED])
def test_resolve_raises_when_name_server_fails(server, resolver, response_code):
    server.response_code = response_code

    with pytest.raises(DnsUnavailableError, match="NoNameservers"):
        resolver.resolve(NAME, "TXT")


def test_resolve_raises_on_timeout(server):
    server.is_silent = True
    resolver = SystemDnsResolver(server.create_resolver, timeout_seconds=0.05)

    with pytest.raises(DnsUnavailableError, match="Timeout"):
        resolver.resolve(NAME, "TXT")


def test_resolve_raises_without_resolver_configuration(tmp_path):
    resolver = SystemDnsResolver(lambda: dns.resolver.Resolver(str(tmp_path / "resolv.conf")))

    with pytest.raises(DnsUnavailableError, match="NoResolverConfiguration"):
        resolver.resolve(NAME, "TXT")
