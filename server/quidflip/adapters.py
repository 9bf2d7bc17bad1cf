from dataclasses import dataclass

from quidflip.clock import Clock, get_current_time
from quidflip.entitlements.receipts import ReceiptVerifier
from quidflip.mail.mailer import Mailer
from quidflip.marketplace.sources import ListingSource, SoldSource


@dataclass(frozen=True)
class Adapters:
    """The external systems that an entry point passes to the API server and the worker."""

    mailer: Mailer
    receipt_verifier: ReceiptVerifier | None = None
    listing_source: ListingSource | None = None
    sold_source: SoldSource | None = None
    clock: Clock = get_current_time
