from quidflip.entitlements.receipts import InvalidReceiptError, VerifiedPurchase


class FakeReceiptVerifier:
    """Accepts only the receipts that it has issued."""

    def __init__(self):
        self._purchases_by_receipt = {}

    def issue_receipt(self, product_id, **dates):
        number = len(self._purchases_by_receipt) + 1
        receipt = f"receipt-{number}"
        purchase = VerifiedPurchase(f"transaction-{number}", product_id, **dates)
        self._purchases_by_receipt[receipt] = purchase
        return receipt

    def verify_receipt(self, receipt):
        if receipt not in self._purchases_by_receipt:
            raise InvalidReceiptError("receipt was not issued by this store")
        return self._purchases_by_receipt[receipt]
