from dataclasses import dataclass
from enum import Enum, auto
from typing import Protocol

from atajo.core.errors import InvalidInputError, UnavailableError


class PurchaseState(Enum):
    PURCHASED = auto()
    PENDING = auto()
    REFUNDED = auto()


@dataclass(frozen=True)
class StorePurchase:
    # The same for every token of one purchase.
    purchase_id: str
    state: PurchaseState


class StoreClient(Protocol):
    def verify(self, product_id: str, purchase_token: str) -> StorePurchase:
        """Ask the store. Raises one of the two errors below if it does not report a purchase."""


def create_invalid_purchase_error(reason: str) -> InvalidInputError:
    return InvalidInputError("purchase_invalid", f"purchaseToken is invalid: {reason}.")


def create_store_unavailable_error(reason: str) -> UnavailableError:
    return UnavailableError("store_unavailable", f"The store did not answer: {reason}.")
