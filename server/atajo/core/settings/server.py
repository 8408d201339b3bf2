from typing import Annotated, Literal

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class ServerSettings(BaseSettings):
    """Connection pools, the redirect path and monitoring."""

    database_pool_size: PositiveInt = 10
    redirect_cache_megabytes: PositiveInt = 48
    click_buffer_size: PositiveInt = 100_000
    geoip_auto_update: bool = True
    metrics_token: Annotated[SecretStr, Field(min_length=16)] | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    # The proxies whose X-Forwarded-For is trusted: addresses and networks, comma-separated.
    forwarded_allow_ips: str = "127.0.0.1,::1"
