import pytest

from tests.factories import create_link
from tests.waiting import wait_until


@pytest.fixture
def link(session, member):
    return create_link(session, member, slug="prize", long_url="https://login.bad.example/")


@pytest.fixture
def list_file(tmp_path):
    return tmp_path / "hosts.txt"


@pytest.mark.usefixtures("link")
def test_block_host_stops_cached_link_to_subdomain(client, run_command):
    client.get("/prize")

    run_command("block-host", "bad.example")

    assert wait_until(lambda: client.get("/prize").status_code == 410)


def test_block_host_does_not_match_similar_hostname(client, session, member, run_command):
    create_link(session, member, slug="menu", long_url="https://notbad.example/")

    run_command("block-host", "bad.example")

    assert client.get("/menu").status_code == 302


def test_block_host_shows_owner_the_reason(member_client, link, run_command):
    run_command("block-host", "bad.example")

    assert member_client.get(f"/api/links/{link.id}").json()["unavailableReason"] == "host_blocked"


def test_block_host_refuses_new_link(member_client, run_command):
    run_command("block-host", "bad.example")

    response = member_client.post("/api/links", json={"longUrl": "www.BAD.example/a"})

    assert response.json()["code"] == "host_blocked"


@pytest.mark.usefixtures("link")
def test_block_host_counts_stopped_links(run_command):
    result = run_command("block-host", "bad.example")

    assert result.output == "Newly blocked hosts: 1.\nLinks stopped: 1.\n"


@pytest.mark.usefixtures("link")
def test_dry_run_counts_links(run_command):
    assert "Links stopped: 1." in run_command("block-host", "bad.example", "--dry-run").output


def test_dry_run_blocks_nothing(run_command):
    run_command("block-host", "bad.example", "--dry-run")

    assert run_command("list-blocked-hosts").output == ""


@pytest.mark.usefixtures("link")
def test_unblock_host_resumes_cached_link(client, run_command):
    run_command("block-host", "bad.example")
    client.get("/prize")

    run_command("unblock-host", "bad.example")

    assert wait_until(lambda: client.get("/prize").status_code == 302)


def test_unblock_host_names_parent_of_unlisted_host(run_command):
    run_command("block-host", "bad.example")

    result = run_command("unblock-host", "login.bad.example")

    assert result.exit_code == 1
    assert "The block of bad.example covers it." in result.output


def test_unblock_host_warns_of_remaining_parent(run_command):
    run_command("block-host", "bad.example")
    run_command("block-host", "login.bad.example")

    assert "still covers it" in run_command("unblock-host", "login.bad.example").output


def test_import_adds_to_block_list(run_command, list_file):
    run_command("block-host", "b.example")
    list_file.write_text("b.example\na.example\n")

    run_command("import-blocked-hosts", list_file)

    assert run_command("list-blocked-hosts").output == "a.example\nb.example\n"


def test_import_with_invalid_line_blocks_nothing(run_command, list_file):
    list_file.write_text("a.example\noops\n")

    result = run_command("import-blocked-hosts", list_file)

    assert (result.exit_code, run_command("list-blocked-hosts").output) == (1, "")
