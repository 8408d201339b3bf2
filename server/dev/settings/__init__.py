"""Settings of the dev server and the tests."""

from typing import Any

from atajo.core.settings import Settings
from dev.settings.accounts import get_account_settings
from dev.settings.billing import get_billing_settings

DEV_SECRET_KEY = "atajo-development-secret-key-not-for-production"


def create_dev_settings(database_url: str, short_base_url: str, **overrides: Any) -> Settings:
    values = {
        "database_url": database_url,
        "short_base_url": short_base_url,
        "secret_key": DEV_SECRET_KEY,
        **get_account_settings(),
        **get_billing_settings(),
        **overrides,
    }
    return Settings(**values)
