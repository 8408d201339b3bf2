from decimal import Decimal
from typing import Annotated, Literal

from pydantic import BaseModel, Field, FilePath, SecretStr
from pydantic_settings import BaseSettings

SeriesCode = Annotated[str, Field(pattern=r"^[0-9]{3}$")]
InvoiceText = Annotated[str, Field(min_length=1, max_length=300)]
Ruc = Annotated[str, Field(pattern=r"^[0-9]{13}$")]


class AppStoreSettings(BaseModel):
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: SecretStr
    root_certificate_file: FilePath


class PlaySettings(BaseModel):
    package_name: str
    service_account_file: FilePath


class IssuerSettings(BaseModel):
    """The company that issues invoices in Ecuador."""

    environment: Literal["test", "production"]
    ruc: Ruc
    legal_name: InvoiceText
    address: InvoiceText
    establishment: SeriesCode = "001"
    emission_point: SeriesCode = "001"
    first_sequence_number: Annotated[int, Field(ge=1)] = 1
    keeps_accounts: bool = True
    is_rimpe: bool = False
    iva_percent: Decimal = Decimal(15)
    # SRI's code for `iva_percent`; needed only for a rate that is not in IVA_RATE_CODES.
    iva_rate_code: str | None = None
    software_provider_ruc: Ruc | None = None


class SriSettings(BaseModel):
    certificate_file: FilePath
    certificate_password: SecretStr


class BillingSettings(BaseSettings):
    """Store purchases and tax invoices."""

    remove_ads_product_id: str = "remove_ads"
    appstore: AppStoreSettings | None = None
    play: PlaySettings | None = None
    issuer: IssuerSettings | None = None
    sri: SriSettings | None = None
