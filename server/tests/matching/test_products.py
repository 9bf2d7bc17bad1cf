import pytest

from quidflip.matching.products import build_product_key, build_product_name, build_sold_query


@pytest.mark.parametrize("title", ["Apple iPhone 14 Pro Max 256GB gold", "i phone14 max pro, vgc"])
def test_sold_query_is_equal_for_titles_of_one_product(title):
    assert build_sold_query(title) == "iphone 14 pro max"


def test_sold_query_is_none_without_a_product():
    assert build_sold_query("Gaming PC") is None


def test_product_name_omits_sales_talk_and_colour():
    assert build_product_name("MINT samsung galaxy s23 256gb black") == "Samsung Galaxy S23 256GB"


@pytest.mark.parametrize("title", ["Phone", "iPhone 14 case", "iPhone 14 128GB 256GB 512GB"])
def test_product_name_is_none_without_one_whole_item(title):
    assert build_product_name(title) is None


def test_product_key_ignores_how_a_name_is_typed():
    assert build_product_key("PS 5 DISC") == build_product_key("playstation 5 disk")


def test_product_keys_sort_titles_with_shared_sales_together():
    titles = ["iPhone 14 Pro", "iPhone 15", "Apple iPhone 14"]

    assert sorted(titles, key=build_product_key)[-1] == "iPhone 15"
