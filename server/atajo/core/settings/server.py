from pydantic_settings import BaseSettings


class ServerSettings(BaseSettings):
    """Connection pools, the redirect path and monitoring."""

    database_pool_size: int = 10
