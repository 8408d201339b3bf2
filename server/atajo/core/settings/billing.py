from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    """Store purchases and tax invoices."""
