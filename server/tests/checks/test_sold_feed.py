from dataclasses import replace

import pytest
from sqlmodel import select

from quidflip.marketplace.sources import SourceError
from quidflip.refresh.models import SalesFetch
from tests.factories.accounts import create_auth_headers, create_subscriber
from tests.factories.marketplace import REFERENCE_TITLE, build_sale_records, create_sales
from tests.fakes.sources import FakeSoldSource
from tests.support.responses import get_error


@pytest.fixture
def sold_source():
    return FakeSoldSource(build_sale_records())


@pytest.fixture
def adapters(adapters, sold_source):
    return replace(adapters, sold_source=sold_source)


@pytest.fixture
def headers(session):
    return create_auth_headers(session, create_subscriber(session))


@pytest.fixture
def post_check(client, headers):
    body = {"title": REFERENCE_TITLE, "askingGBP": 100}
    return lambda: client.post("/checks", json=body, headers=headers)


def test_new_product_gets_its_sales_from_the_feed(post_check):
    assert post_check().json()["valuation"]["profitGBP"] == 69.10


def test_second_check_reuses_the_fetched_sales(post_check, sold_source):
    post_check()
    post_check()

    assert len(sold_source.queries) == 1


def test_failed_feed_falls_back_to_stored_sales(post_check, sold_source, session):
    create_sales(session)
    sold_source.error = SourceError("feed refused the request")

    assert post_check().json()["valuation"]["profitGBP"] == 69.10


def test_failed_feed_is_not_reported_as_too_few_sales(post_check, sold_source):
    sold_source.error = SourceError("feed refused the request")

    assert get_error(post_check()) == (503, "sold_prices_unavailable")


def test_account_deletion_removes_the_checked_query(client, session, headers, post_check):
    post_check().raise_for_status()

    client.delete("/account", headers=headers)

    assert session.exec(select(SalesFetch)).all() == []
