from pydantic import Field

from atajo.core.schemas import RequestModel
from atajo.models.entitlement import StorePlatform


class PurchaseVerification(RequestModel):
    platform: StorePlatform
    product_id: str
    # The transaction's JWS on iOS, the Play token on Android.
    purchase_token: str = Field(min_length=1, max_length=16_384)
