"""Configuration, read from environment variables."""

import hmac
from typing import Annotated, get_args
from urllib.parse import urlsplit

from pydantic import Field, HttpUrl, SecretStr, ValidationInfo, field_validator
from pydantic_settings import SettingsConfigDict

from atajo.core.settings.accounts import AccountSettings
from atajo.core.settings.billing import BillingSettings
from atajo.core.settings.server import ServerSettings


class Settings(AccountSettings, BillingSettings, ServerSettings):
    # A nested model named `smtp` reads SMTP_HOST, SMTP_PORT and so on.
    model_config = SettingsConfigDict(
        env_nested_delimiter="_",
        env_nested_max_split=1,
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    short_base_url: str
    daily_link_limit: int = 100

    @field_validator("smtp", "apple", "google", "appstore", "play", "issuer", "sri", mode="before")
    @classmethod
    def ignore_unrelated_variables(cls, values: object, info: ValidationInfo) -> object:
        """GOOGLE_CLOUD_PROJECT has the prefix of `google`, but must not enable that integration."""
        model, _ = get_args(cls.model_fields[str(info.field_name)].annotation)
        is_unrelated = isinstance(values, dict) and values.keys().isdisjoint(model.model_fields)
        return None if is_unrelated else values

    @field_validator("short_base_url")
    @classmethod
    def normalize_short_base_url(cls, value: str) -> str:
        url = HttpUrl(value)
        if url.path != "/" or url.query or url.fragment or url.username:
            raise ValueError(f"expected an origin such as https://atajo.example, got {value!r}")
        return str(url).removesuffix("/")

    @property
    def default_hostname(self) -> str:
        """The host of `short_base_url`, without its port."""
        return urlsplit(self.short_base_url).hostname or ""

    @property
    def default_domain(self) -> str:
        """The host and port of `short_base_url`, as members see them in a short URL."""
        return urlsplit(self.short_base_url).netloc

    @property
    def contact_email(self) -> str:
        """The address that members and visitors are told to write to."""
        return self.support_email or f"support@{self.default_hostname}"

    def sign(self, purpose: str, text: str) -> bytes:
        """Return the HMAC of `text` under SECRET_KEY. `purpose` keeps different uses apart."""
        secret = self.secret_key.get_secret_value().encode()
        return hmac.digest(secret, f"{purpose}:{text}".encode(), "sha256")
