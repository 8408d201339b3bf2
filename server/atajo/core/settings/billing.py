from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import BaseModel, Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings

# SRI's codigoPorcentaje for each IVA rate in percent.
IVA_RATE_CODES = {Decimal(0): "0", Decimal(5): "5", Decimal(13): "10", Decimal(15): "4"}
MAX_INVOICE_TEXT_LENGTH = 300

SeriesCode = Annotated[str, Field(pattern=r"^[0-9]{3}$")]
InvoiceText = Annotated[str, Field(max_length=MAX_INVOICE_TEXT_LENGTH, pattern=r"^[^\x00-\x1f]+$")]
Ruc = Annotated[str, Field(pattern=r"^[0-9]{10}001$")]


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
    trade_name: InvoiceText | None = None
    address: InvoiceText
    branch_address: InvoiceText | None = None
    establishment: SeriesCode = "001"
    emission_point: SeriesCode = "001"
    first_sequence_number: Annotated[int, Field(ge=1, le=999_999_999)] = 1
    keeps_accounts: bool = True
    is_rimpe: bool = False
    special_taxpayer_number: Annotated[str, Field(pattern=r"^[A-Za-z0-9]{3,13}$")] | None = None
    withholding_agent_number: Annotated[str, Field(pattern=r"^[0-9]{1,8}$")] | None = None
    iva_percent: Annotated[Decimal, Field(ge=0, lt=100, decimal_places=2)] = Decimal(15)
    iva_rate_code: Annotated[str, Field(pattern=r"^[0-9]{1,4}$")] = ""
    software_provider_ruc: Ruc | None = None

    @model_validator(mode="after")
    def derive_iva_rate_code(self) -> Self:
        self.iva_rate_code = self.iva_rate_code or IVA_RATE_CODES.get(self.iva_percent, "")
        if not self.iva_rate_code:
            raise ValueError(f"set ISSUER_IVA_RATE_CODE to SRI's code for {self.iva_percent}% IVA")
        return self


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
