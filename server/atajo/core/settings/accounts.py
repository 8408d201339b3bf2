from pydantic_settings import BaseSettings


class AccountSettings(BaseSettings):
    """Mail and sign-in."""

    support_email: str | None = None
