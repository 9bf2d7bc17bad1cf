from datetime import timedelta

from dateutil.relativedelta import relativedelta
from pydantic import AwareDatetime, ValidationError

from quidflip.entitlements.receipts import InvalidReceiptError, ProductId, VerifiedPurchase
from quidflip.schemas import Schema

BILLING_PERIODS = {
    ProductId.PLUS_MONTHLY: relativedelta(months=1),
    ProductId.PLUS_YEARLY: relativedelta(years=1),
}
TRIAL_DURATION = timedelta(days=7)


class FakeReceipt(Schema):
    transaction_id: str
    product_id: ProductId
    purchased_at: AwareDatetime


class FakeReceiptVerifier:
    """Accepts the unsigned JSON receipts of the app's fake Billing."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        try:
            purchase = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("receipt must be the fake Billing's JSON") from error

        if purchase.product_id is ProductId.SINGLE_FLIP:
            return VerifiedPurchase(purchase.transaction_id, purchase.product_id)

        has_trial = purchase.product_id is ProductId.PLUS_YEARLY
        trial_ends_at = purchase.purchased_at + TRIAL_DURATION if has_trial else None
        expires_at = (trial_ends_at or purchase.purchased_at) + BILLING_PERIODS[purchase.product_id]
        return VerifiedPurchase(
            purchase.transaction_id, purchase.product_id, expires_at, trial_ends_at
        )
