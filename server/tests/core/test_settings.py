import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from atajo.cli.main import app
from atajo.core.settings import Settings
from dev.settings import create_dev_settings

DATABASE_URL = "postgresql:///atajo"
REQUIRED_VALUES = {
    "database_url": DATABASE_URL,
    "secret_key": "s" * 32,
    "short_base_url": "https://atajo.example",
}


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "SECRET_KEY", "SHORT_BASE_URL"])
def test_command_names_missing_required_variable(variable_name):
    result = CliRunner().invoke(app, ["migrate"], env={variable_name: None})

    assert result.exit_code == 1
    assert f"{variable_name}: Field required" in result.output


def test_settings_normalize_short_base_url():
    settings = create_dev_settings(DATABASE_URL, "HTTPS://Atajo.Example:443/")

    assert settings.short_base_url == "https://atajo.example"


@pytest.mark.parametrize("url", ["atajo.example", "https://atajo.example/s", "ftp://atajo.example"])
def test_settings_refuse_short_base_url_that_is_not_an_http_origin(url):
    with pytest.raises(ValidationError, match="short_base_url"):
        create_dev_settings(DATABASE_URL, url)


def test_settings_refuse_short_secret_key():
    with pytest.raises(ValidationError, match="secret_key"):
        create_dev_settings(DATABASE_URL, "https://atajo.example", secret_key="secret")


def test_settings_ignore_unrelated_variable_with_an_integration_prefix(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLOUD_PROJECT", "hosting")

    assert Settings(**REQUIRED_VALUES).google is None


def test_settings_refuse_incomplete_integration(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "mail.example")

    with pytest.raises(ValidationError, match="sender"):
        Settings(**REQUIRED_VALUES)
