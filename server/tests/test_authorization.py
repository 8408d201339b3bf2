"""Every operation in the OpenAPI document, called by a guest and by the wrong member."""

import re

import pytest

from atajo.main import create_app
from dev.databases import DEFAULT_DATABASE_URL
from dev.fakes.container import create_fake_adapters
from dev.settings import create_dev_settings
from tests.factories import (
    SHORT_BASE_URL,
    create_auth_headers,
    create_link,
    create_user,
    create_verified_domain,
)

PUBLIC_OPERATIONS = {
    "POST /api/auth/signup",
    "POST /api/auth/login",
    "POST /api/auth/platform",
    "POST /api/auth/password-reset",
    "POST /api/auth/password-reset/confirm",
    "GET /api/explore",
    "GET /api/users/{username}",
    "GET /api/posts/{post_id}",
}
# A new path parameter belongs in one of these two.
OWNED_RESOURCE_FACTORIES = {"link_id": create_link, "domain_id": create_verified_domain}
PUBLIC_PARAMETERS = {"username", "post_id"}
PARAMETER_PATTERN = re.compile(r"\{(\w+)\}")


def load_operations():
    settings = create_dev_settings(DEFAULT_DATABASE_URL, SHORT_BASE_URL)
    paths = create_app(settings, create_fake_adapters()).openapi()["paths"]
    return {
        f"{method.upper()} {path}": operation
        for path, operations in paths.items()
        for method, operation in operations.items()
    }


OPERATIONS = load_operations()
OWNED_OPERATIONS = [
    (name, parameter)
    for name in OPERATIONS
    for parameter in PARAMETER_PATTERN.findall(name)
    if parameter not in PUBLIC_PARAMETERS
]


def call_operation(client, name, parameter_value=1, headers=None):
    method, path = PARAMETER_PATTERN.sub(str(parameter_value), name).split()
    return client.request(method, path, json={}, headers=headers)


def test_document_declares_exactly_the_public_operations():
    declared_names = {
        name for name, operation in OPERATIONS.items() if {} in operation.get("security", [{}])
    }

    assert declared_names == PUBLIC_OPERATIONS


@pytest.mark.parametrize("name", sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS))
def test_operation_refuses_guest(client, name):
    assert call_operation(client, name).status_code == 401


@pytest.mark.parametrize("name", sorted(PUBLIC_OPERATIONS))
def test_public_operation_needs_no_token(client, name):
    assert call_operation(client, name).status_code in (200, 404, 422)


@pytest.mark.parametrize(("name", "parameter"), OWNED_OPERATIONS)
def test_owned_resource_refuses_another_member(client, session, settings, member, name, parameter):
    resource = OWNED_RESOURCE_FACTORIES[parameter](session, member)
    headers = create_auth_headers(session, settings, create_user(session))

    assert call_operation(client, name, resource.id, headers).status_code == 404


@pytest.mark.parametrize(("name", "parameter"), OWNED_OPERATIONS)
def test_owned_resource_accepts_its_owner(member_client, session, member, name, parameter):
    """Shows that the other member's 404 comes from ownership, not from the request."""
    resource = OWNED_RESOURCE_FACTORIES[parameter](session, member)

    assert call_operation(member_client, name, resource.id).is_success
