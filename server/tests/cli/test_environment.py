import pytest


@pytest.fixture
def settings(settings, empty_database_url):
    return settings.model_copy(update={"database_url": empty_database_url})


@pytest.mark.parametrize("command", ["list-reports", "list-tickets"])
def test_command_refuses_outdated_schema(run_command, command):
    result = run_command(command)

    assert (result.exit_code, result.stderr) == (
        1,
        "The schema is outdated; run `atajo migrate`.\n",
    )
