from datetime import timedelta

import pytest
from sqlmodel import select, update

from quidflip.suggestions.models import ProductName
from quidflip.suggestions.service import (
    BEST_SELLER_COUNT,
    find_suggestions,
    prune_product_names,
    rebuild_product_names,
)
from tests.factories.marketplace import create_sales
from tests.fakes.clock import START_TIME

WINDOW_START = START_TIME.date() - timedelta(days=90)


def list_suggestions(session, query):
    return [name.lower() for name in find_suggestions(session, query, WINDOW_START)]


@pytest.mark.parametrize("query", ["mak", "MAKITA dh", "dhp484 mak", "  makita, "])
def test_each_word_may_be_incomplete(session, query):
    create_sales(session, "Makita DHP484")
    create_sales(session, "Dyson V8")

    assert list_suggestions(session, query) == ["makita dhp484"]


def test_best_seller_comes_first(session):
    create_sales(session, "Dyson V10", [150] * 4)
    create_sales(session, "Dyson V8", [90] * 9)

    assert list_suggestions(session, "dyson") == ["dyson v8", "dyson v10"]


def test_alias_finds_the_product(session):
    create_sales(session, "PS5 Digital")

    assert list_suggestions(session, "playstation 5") == ["ps5 digital"]


def test_spellings_of_one_product_make_one_suggestion(session):
    create_sales(session, "Apple iPhone 12 64GB")
    create_sales(session, "iPhone 12 64GB")

    assert len(list_suggestions(session, "iphone")) == 1


def test_at_most_eight_names_are_suggested(session):
    for model_number in range(480, 490):
        create_sales(session, f"Makita DHP{model_number}", [60] * 3)

    assert len(list_suggestions(session, "makita")) == 8


def test_two_sales_imported_twice_are_not_enough(session):
    create_sales(session, "Dyson V8", [90, 95])
    create_sales(session, "Dyson V8", [90, 95])

    assert list_suggestions(session, "dyson") == []


def test_sales_add_up_across_imports(session):
    create_sales(session, "Dyson V8", [90, 95])
    create_sales(session, "DYSON v8", [100])

    assert list_suggestions(session, "dyson") == ["dyson v8"]


def test_product_without_recent_sales_is_left_out(session):
    create_sales(session, "Dyson V8", now=START_TIME - timedelta(days=90))

    assert list_suggestions(session, "dyson") == []


@pytest.mark.parametrize("query", ["", "%", "_", "' | !", "(:*", "\\", "\x00", "🎮"])
def test_symbols_match_nothing(session, query):
    create_sales(session, "Dyson V8")

    assert list_suggestions(session, query) == []


def test_name_outside_the_best_sellers_is_found(session):
    session.add_all(
        ProductName(
            key=str(index), name="Other", word_prefixes=[], sale_count=99, last_sold_at=WINDOW_START
        )
        for index in range(BEST_SELLER_COUNT)
    )
    create_sales(session, "Dyson V8")

    assert list_suggestions(session, "dyson") == ["dyson v8"]


def test_rebuild_replaces_outdated_names(session):
    create_sales(session, "Dyson V8")
    session.exec(update(ProductName).values(name="Outdated"))

    rebuild_product_names(session)

    assert session.exec(select(ProductName.name, ProductName.sale_count)).all() == [
        ("Dyson V8", 20)
    ]


def test_pruning_deletes_only_names_without_recent_sales(session):
    create_sales(session, "Dyson V6", now=START_TIME - timedelta(days=90))
    create_sales(session, "Dyson V8")

    prune_product_names(session, WINDOW_START)

    assert session.exec(select(ProductName.name)).all() == ["Dyson V8"]
