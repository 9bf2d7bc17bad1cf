import pytest
from sqlmodel import Session, text

from quidflip.refresh.ingestion import ScopeRefresher
from quidflip.refresh.scopes import build_scope_keys
from quidflip.refresh.service import register_scopes
from quidflip.refresh.settings import RefreshSettings
from tests.factories.accounts import WESTMINSTER, create_auth_headers, create_subscriber
from tests.support.feed_fixtures import adapters, feed

__all__ = ["adapters", "feed"]


@pytest.fixture
def run_refresh(engine, adapters, clock):
    """Return a function that refreshes Westminster's 10-mile scope as the worker does."""

    def refresh_scope(query=None, *, adapters=adapters, settings=None, is_poll=False):
        with Session(engine) as session:
            [scope] = register_scopes(session, build_scope_keys(*WESTMINSTER, 10, query), clock())
            refresher = ScopeRefresher(
                session, adapters, settings or RefreshSettings(), lambda: None
            )
            refresher.refresh_scope(scope.id, is_poll=is_poll)

    return refresh_scope


@pytest.fixture
def headers(session):
    return create_auth_headers(session, create_subscriber(session))


@pytest.fixture
def get_deck(client, headers):
    return lambda **parameters: client.get("/deck", params=parameters, headers=headers).json()


@pytest.fixture
def get_deck_listing_ids(get_deck):
    return lambda: {card["listingId"] for card in get_deck()["cards"]}


@pytest.fixture
def pop_jobs(engine):
    """Return a function that empties the job queue and returns its jobs."""

    def delete_jobs():
        with engine.begin() as connection:
            return connection.execute(
                text("DELETE FROM procrastinate_jobs RETURNING queue_name, args")
            ).all()

    return delete_jobs
