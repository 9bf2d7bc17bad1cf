from typing import Protocol


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> object: ...
