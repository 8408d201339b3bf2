"""Bad input on every route gets a 4xx. The test client raises on any unhandled exception."""

import json
import re
from base64 import urlsafe_b64encode

import pytest

from atajo.main import create_app
from dev.databases import DEFAULT_DATABASE_URL
from dev.fakes.container import create_fake_adapters
from dev.settings import create_dev_settings
from tests.factories import SHORT_BASE_URL, create_link

JSON_HEADERS = {"Content-Type": "application/json"}
BAD_TEXTS = ["a\0b", "\ud800", "x" * 5000]
BAD_VALUES = [*BAD_TEXTS, *([text] for text in BAD_TEXTS), 10**30, -1, 1e308, {}, None]
BAD_IDS = ["%00", "%FF", "-1", "1.5", "9" * 30]
BAD_CURSOR_KEYS = [
    {},
    ["\0", 1],
    [10**20, 1],
    *(
        [time, row_id]
        for time in ("2027-01-01T00:00:00", "0001-01-01T00:00:00+05:00")
        for row_id in (1, "00000000-0000-0000-0000-000000000001")
    ),
]
BAD_CURSORS = [
    "\0",
    "é",
    *(urlsafe_b64encode(json.dumps(key).encode()).decode() for key in BAD_CURSOR_KEYS),
]
FORM_PATHS = ["/app/report", "/app/delete-account", "/app/delete-account/confirm"]
# Values that pass validation, so that the one bad field reaches the code behind it.
VALID_FIELDS = {
    "email": "someone@example.com",
    "password": "correct horse",
    "code": "123456",
    "longUrl": "https://example.org/",
    "country": "ES",
}

settings = create_dev_settings(DEFAULT_DATABASE_URL, SHORT_BASE_URL)
DOCUMENT = create_app(settings, create_fake_adapters()).openapi()
del settings


def list_operations(predicate):
    return [
        pytest.param(method, path, operation, id=f"{method} {path}")
        for path, operations in DOCUMENT["paths"].items()
        for method, operation in operations.items()
        if predicate(path, operation)
    ]


def list_query_names(operation):
    return [item["name"] for item in operation.get("parameters", []) if item["in"] == "query"]


def get_json_schema(operation):
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    return content and resolve_schema(content["schema"])


def resolve_schema(schema):
    name = schema.get("$ref", "").rpartition("/")[2]
    return DOCUMENT["components"]["schemas"][name] if name else schema


def build_valid_body(schema):
    return {
        name: VALID_FIELDS.get(name)
        or resolve_schema(schema["properties"][name]).get("enum", ["some_text"])[0]
        for name in schema.get("required", [])
    }


def parametrize_operations(predicate):
    return pytest.mark.parametrize(("method", "path", "operation"), list_operations(predicate))


@pytest.fixture
def send_request(member_client, session, member):
    """A function that sends a request whose path parameters name the member's own rows."""
    link = create_link(session, member)

    def send(method, path, **options):
        url = re.sub(r"{\w+_id}", str(link.id), path.replace("{username}", member.username))
        return member_client.request(method, url, **options).status_code

    return send


@parametrize_operations(lambda _, operation: "requestBody" in operation)
def test_oversized_body_is_refused(send_request, method, path, operation):
    content_type = next(iter(operation["requestBody"]["content"]))
    headers = {"Content-Type": f"{content_type}; boundary=x"}

    assert send_request(method, path, content=bytes(11 * 1024**2), headers=headers) == 413


@parametrize_operations(lambda _, operation: "requestBody" in operation)
def test_malformed_body_is_refused(send_request, method, path, operation):
    depths = (200, 900, 30_000)
    bodies = [b"\xff\0", b'{"a":', b"9" * 9000, *(b"[" * n + b"]" * n for n in depths)]

    statuses = {send_request(method, path, content=body, headers=JSON_HEADERS) for body in bodies}

    assert statuses <= {400, 422}


@parametrize_operations(lambda _, operation: get_json_schema(operation))
def test_bad_field_is_never_a_server_error(send_request, method, path, operation):
    schema = get_json_schema(operation)
    bodies = [
        json.dumps(build_valid_body(schema) | {name: value})
        for name in schema["properties"]
        for value in BAD_VALUES
    ]

    statuses = {send_request(method, path, content=body, headers=JSON_HEADERS) for body in bodies}

    assert max(statuses) < 500


@parametrize_operations(lambda path, _: "{" in path)
def test_bad_path_parameter_is_refused(send_request, method, path, operation):
    schema = get_json_schema(operation)
    body = schema and build_valid_body(schema)

    statuses = {send_request(method, re.sub(r"{\w+}", text, path), json=body) for text in BAD_IDS}

    assert statuses <= {404, 422}


@parametrize_operations(lambda _, operation: "cursor" in list_query_names(operation))
def test_bad_cursor_is_refused(send_request, method, path, operation):
    statuses = {send_request(method, path, params={"cursor": cursor}) for cursor in BAD_CURSORS}

    assert statuses == {422}


@parametrize_operations(lambda _, operation: list_query_names(operation))
def test_bad_query_parameter_is_never_a_server_error(send_request, method, path, operation):
    values = [*BAD_IDS, "a%00b", "../..", "x" * 5000]
    queries = [f"{name}={value}" for name in list_query_names(operation) for value in values]

    assert max(send_request(method, f"{path}?{query}") for query in queries) < 500


@pytest.mark.parametrize(
    "path", ["/app/thumbnails/%00", "/app/tls/ask?domain=a%00.example", "/app/%FF", "/%00"]
)
def test_bad_page_address_is_refused(client, path):
    assert client.get(path).is_client_error


@pytest.mark.parametrize("path", FORM_PATHS)
@pytest.mark.parametrize("value", ["a\0b@example.com", "x" * 100_000], ids=["nul", "oversized"])
def test_bad_form_is_refused(client, path, value):
    fields = dict.fromkeys(["email", "code", "url", "comment"], value)

    assert client.post(path, data=fields).is_client_error


@pytest.mark.parametrize("path", FORM_PATHS)
def test_form_with_lone_surrogate_is_refused(client, path):
    parts = dict.fromkeys(["email", "url"], (None, "\ud800".encode("utf-7")))
    headers = {"Content-Type": "multipart/form-data; boundary=x; charset=utf-7"}

    assert client.post(path, files=parts, headers=headers).status_code == 422
