"""Settings of the dev server and the tests."""

from typing import Any

from atajo.core.settings import Settings

DEV_SECRET_KEY = "atajo-development-secret-key-not-for-production"
DEV_ISSUER = {
    "ruc": "1790011674001",
    "legal_name": "Atajo Enlaces S.A.S.",
    "address": "Av. Amazonas N34-120, Quito",
    "environment": "test",
}


def create_dev_settings(database_url: str, short_base_url: str, **overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": database_url,
        "short_base_url": short_base_url,
        "secret_key": DEV_SECRET_KEY,
        "support_email": "support@atajo.example",
        "issuer": DEV_ISSUER,
    }
    return Settings(**values | overrides)
