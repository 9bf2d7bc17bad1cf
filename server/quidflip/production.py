"""The production entry: what `quidflip serve` and `quidflip run-worker` run with."""

from fastapi import FastAPI

from quidflip.adapters import Adapters
from quidflip.mail.smtp import SmtpMailer
from quidflip.main import create_app
from quidflip.marketplace.feeds.sources import create_feed_sources
from quidflip.settings import Settings


def create_production_adapters(settings: Settings) -> Adapters:
    """There is no receipt verifier until a store is integrated, so no purchase is approved."""
    listing_source, sold_source = create_feed_sources()
    return Adapters(
        mailer=SmtpMailer(settings), listing_source=listing_source, sold_source=sold_source
    )


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, create_production_adapters(settings))
