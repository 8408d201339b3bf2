import pytest
from typer.testing import CliRunner

from atajo.cli.main import app


@pytest.fixture
def run_command(settings):
    """Run an operator command on the test database."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SHORT_BASE_URL": settings.short_base_url,
    }

    def run(*arguments):
        return CliRunner().invoke(
            app, [str(argument) for argument in arguments], env=environment, catch_exceptions=False
        )

    return run
