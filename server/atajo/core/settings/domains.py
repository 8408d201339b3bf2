from pydantic_settings import BaseSettings


class DomainSettings(BaseSettings):
    """Custom domains."""
