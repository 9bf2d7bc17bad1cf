"""The adapters that `quidflip serve` and `quidflip run-worker` use."""

from quidflip.adapters import Adapters
from quidflip.mail.smtp import SmtpMailer
from quidflip.marketplace.feeds.sources import create_feed_sources
from quidflip.settings import Settings


def create_production_adapters(settings: Settings) -> Adapters:
    """There is no receipt verifier until a store is integrated, so no purchase is approved."""
    listing_source, sold_source = create_feed_sources()
    return Adapters(
        mailer=SmtpMailer(settings), listing_source=listing_source, sold_source=sold_source
    )
