"""The interface to a store's receipt verification."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from http import HTTPStatus
from typing import Protocol

from quidflip.errors import QuidflipError


class ProductId(StrEnum):
    PLUS_MONTHLY = "plus_monthly"
    PLUS_YEARLY = "plus_yearly"
    SINGLE_FLIP = "single_flip"


@dataclass(frozen=True)
class VerifiedPurchase:
    """A store's record of a purchase. A subscription has expires_at, which includes any trial."""

    transaction_id: str
    product_id: ProductId
    expires_at: datetime | None = None
    trial_ends_at: datetime | None = None


class InvalidReceiptError(QuidflipError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "invalid_receipt"


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Return the purchase that receipt proves, or raise InvalidReceiptError."""
