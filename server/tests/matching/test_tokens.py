import pytest

from quidflip.matching.tokens import get_alias_prefix, tokenize_query, tokenize_title


def is_search_match(query, title):
    return set(tokenize_query(query)) <= set(tokenize_title(title))


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("ps5", "Sony PlayStation 5 disc"),
        ("playstation", "PS5 disc"),
        ("xbox", "Xbox Series X"),
        ("apple iphone 14", "i phone14 128 gb"),
        ("galaxy s23", "Samsung S23 Ultra"),
        ("macbook", "Mac Book Pro 2019"),
        ("dhp482", "Makita DHP482Z"),
        ("drills", "DeWalt combi drill"),
        ("pram", "Joie pushchair"),
        ("jordan 4 size 9", "Air Jordan IV UK 9"),
    ],
)
def test_query_matches_title(query, title):
    assert is_search_match(query, title)


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("ps5", "PS4 with 5 games"),
        ("xbox series x", "Xbox Series S, 2 x controllers"),
        ("rtx", "GTX 1060"),
        ("galaxy", "Samsung microwave"),
        ("??", "iPhone 14"),
    ],
)
def test_query_does_not_match_title(query, title):
    assert not is_search_match(query, title)


def test_alias_prefix_names_the_product_when_only_an_alias_matched():
    assert get_alias_prefix("ps5", "PlayStation 5 disc") == "PS5"


@pytest.mark.parametrize(
    ("query", "title"),
    [("ps5", "Sony PS5 disc"), ("playstation 5", "PlayStation 5 disc"), ("ps5", "Xbox One")],
)
def test_alias_prefix_is_none_without_an_alias_match(query, title):
    assert get_alias_prefix(query, title) is None


def test_hyphenated_name_is_also_indexed_as_one_word():
    assert "muso" in tokenize_title("Naim Mu-so speaker")
