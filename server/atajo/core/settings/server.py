from pydantic import PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class ServerSettings(BaseSettings):
    """Connection pools, the redirect path and monitoring."""

    database_pool_size: PositiveInt = 10
    redirect_cache_megabytes: PositiveInt = 64
    click_buffer_size: PositiveInt = 200_000
    geoip_auto_update: bool = True
    metrics_token: SecretStr | None = None
