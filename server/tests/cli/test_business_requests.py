import pytest

from tests.features.business.factories import create_business_request


@pytest.fixture
def business_request(session, member):
    return create_business_request(session, member, message="Line one\nLine two")


def test_list_business_requests_prints_one_line_per_request(run_command, business_request, member):
    [line] = run_command("list-business-requests").output.splitlines()

    assert line.startswith(f"{business_request.id}\tnew\tEC\t{business_request.tax_id}")
    assert member.email in line


def test_mark_contacted_changes_status(run_command, business_request):
    run_command("mark-contacted", business_request.id)

    assert "\tcontacted\t" in run_command("list-business-requests").output
