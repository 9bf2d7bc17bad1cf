from decimal import Decimal

import pytest

from quidflip.matching.results import ExclusionReason, NoMatch, NoMatchReason
from tests.factories.matching import build_matcher, build_sales, match_title

TITLE = "iPhone 14 128GB"


def test_boxes_are_left_out_of_the_median():
    sales = build_sales("PS5 disc", [300, 310, 320]) + build_sales("PS5 disc box only", [15] * 4)

    match = match_title("PS5 disc", sales)

    assert (match.median_gbp, len(match.comparables)) == (310, 3)


@pytest.mark.parametrize(
    ("sale_title", "expected_reason"),
    [
        ("iPhone 14 128GB spares or repairs", ExclusionReason.FAULTY),
        ("iPhone 14 128GB cracked screen", ExclusionReason.FAULTY),
        ("iPhone 14 128GB iCloud locked", ExclusionReason.FAULTY),
        ("iPhone 14 128GB empty box", ExclusionReason.BOX_ONLY),
        ("iPhone 14 leather case", ExclusionReason.ACCESSORY),
        ("iPhone 14 replacement screen", ExclusionReason.PART),
        ("3x iPhone 14 128GB", ExclusionReason.LOT),
        ("iPhone 14 / 14 Pro 128GB", ExclusionReason.LOT),
        ("iPhone 14 128GB sealed", ExclusionReason.SEALED),
        ("iPhone 14 Plus 128GB", ExclusionReason.OTHER_VARIANT),
        ("iPhone 14 256GB", ExclusionReason.OTHER_VARIANT),
    ],
)
def test_excluded_sales_are_counted_by_reason(sale_title, expected_reason):
    match = match_title(TITLE, build_sales(TITLE) + build_sales(sale_title, [305, 315]))

    assert match.exclusion_counts == {expected_reason: 2}


@pytest.mark.parametrize(
    ("condition", "expected_reason"),
    [
        ("For parts or not working", ExclusionReason.FAULTY),
        ("parts_only", ExclusionReason.FAULTY),
        ("Brand new", ExclusionReason.SEALED),
    ],
)
def test_condition_label_excludes_a_sale(condition, expected_reason):
    match = match_title(TITLE, build_sales(TITLE) + build_sales(TITLE, [305], condition))

    assert match.exclusion_counts == {expected_reason: 1}


def test_price_outlier_is_excluded():
    match = match_title(TITLE, build_sales(TITLE, [300, 310, 320, 2000]))

    assert match.exclusion_counts == {ExclusionReason.OUTLIER: 1}


def test_equal_title_price_and_day_is_a_duplicate():
    match = match_title(TITLE, build_sales(TITLE, [300, 310, 320]) + build_sales(TITLE, [300]))

    assert match.exclusion_counts == {ExclusionReason.DUPLICATE: 1}


def test_equal_title_and_price_on_other_days_are_distinct_sales():
    assert len(match_title(TITLE, build_sales(TITLE, [200] * 20)).comparables) == 20


def test_median_rounds_half_up_to_pence():
    sales = build_sales(TITLE, ["19.99", "19.99", "20.00", "20.00"])

    assert match_title(TITLE, sales).median_gbp == Decimal("20.00")


def test_match_has_the_price_quartiles():
    match = match_title(TITLE, build_sales(TITLE, [280, 290, 300, 310, 320]))

    assert (match.lower_quartile_gbp, match.upper_quartile_gbp) == (290, 310)


def test_comparables_are_newest_first():
    sales = build_sales(TITLE, [320, 300, 310])

    match = match_title(TITLE, sales[::-1])

    assert [comparable.price_gbp for comparable in match.comparables] == [320, 300, 310]


def test_two_sales_are_too_few():
    assert match_title(TITLE, build_sales(TITLE, [300, 310])) == NoMatch(
        NoMatchReason.TOO_FEW_SALES, 2
    )


@pytest.mark.parametrize("prices_gbp", [[100, 120, 200, 300, 380], [15, 15, 15, 15, 300, 310, 320]])
def test_prices_that_disagree_make_no_match(prices_gbp):
    result = match_title(TITLE, build_sales(TITLE, prices_gbp))

    assert result.reason is NoMatchReason.INCONSISTENT_PRICES


@pytest.mark.parametrize(
    "title",
    ["Phone", "Gaming PC", "Samsung TV", "Makita drill", "Coffee table", "PS4 games", "", "!!!"],
)
def test_title_that_names_no_product_makes_no_match(title):
    assert match_title(title, build_sales(title)).reason is NoMatchReason.NO_PRODUCT


def test_name_that_most_sales_extend_is_no_product():
    sales = build_sales("iPad") + build_sales("iPad 9th gen", range(200, 210))

    assert match_title("iPad", sales).reason is NoMatchReason.NO_PRODUCT


@pytest.mark.parametrize(
    "title", ["2 x Sonos One", "Sonos One Gen 2 x2", "Job lot of Sonos One speakers"]
)
def test_lot_makes_no_match(title):
    assert match_title(title, build_sales("Sonos One")).reason is NoMatchReason.MULTIPLE_ITEMS


@pytest.mark.parametrize(
    ("title", "basic_title", "dearer_title"),
    [
        ("iPhone 14", "iPhone 14 128GB", "iPhone 14 512GB"),
        ("PS5", "PS5 digital", "PS5 disc"),
        ("Makita DHP484", "Makita DHP484 body only", "Makita DHP484 with 2 batteries"),
        ("Dyson V15", "Dyson V15 Detect", "Dyson V15 Absolute"),
    ],
)
def test_omitted_detail_gets_the_cheapest_version(title, basic_title, dearer_title):
    sales = build_sales(basic_title, [300, 310, 320]) + build_sales(dearer_title, range(400, 406))

    assert match_title(title, sales).median_gbp == 310


def test_omitted_kit_is_not_valued_from_kits_alone():
    result = match_title("Nikon D7500", build_sales("Nikon D7500 with 18-140mm lens"))

    assert result.reason is NoMatchReason.TOO_FEW_SALES


def test_unclear_title_at_the_same_price_makes_up_a_small_sample():
    sales = build_sales("Korg Volca Keys", [100, 104]) + build_sales(
        "Korg Volca Keys analogue", [98]
    )

    assert len(match_title("Korg Volca Keys", sales).comparables) == 3


def test_unclear_title_at_another_price_is_left_out():
    sales = build_sales("Korg Volca Keys", [100, 104]) + build_sales("Korg Volca Keys case", [15])

    assert match_title("Korg Volca Keys", sales).reason is NoMatchReason.TOO_FEW_SALES


def test_sealed_listing_is_valued_from_sealed_sales():
    sales = build_sales(TITLE) + build_sales(f"{TITLE} sealed", [400, 410, 420])

    assert match_title(f"{TITLE} brand new sealed", sales).median_gbp == 410


def test_sealed_listing_falls_back_to_used_sales():
    assert match_title(f"{TITLE} sealed", build_sales(TITLE)).median_gbp == 310


@pytest.mark.parametrize(
    ("title", "expected_median_gbp"), [("Contax T2 camera gold", 910), ("Contax T2 camera", 610)]
)
def test_word_that_separates_prices_selects_the_sales(title, expected_median_gbp):
    sales = build_sales("Contax T2 camera", [600, 610, 620])
    sales += build_sales("Contax T2 camera gold", [890, 900, 910, 920, 930])

    assert match_title(title, sales).median_gbp == expected_median_gbp


def test_match_names_the_product_and_its_category():
    match = match_title("lovely i phone 14 128 gb, blue, vgc", build_sales(TITLE))

    assert (match.matched_query, match.category) == ("iPhone 14 128GB", "phones")


def test_suggested_words_complete_a_vague_title_most_frequent_first():
    sales = build_sales("Apple iPhone 14 128GB") + build_sales("iPhone 15 Pro", [600] * 4)

    assert build_matcher(sales).suggest_words("iphone") == ("15 Pro", "14 128GB")


def test_synonyms_of_a_condition_grade_share_their_price():
    mint_sales = build_sales(f"{TITLE} pristine", [400, 410]) + build_sales(f"{TITLE} mint", [420])

    match = match_title(f"{TITLE} immaculate", build_sales(TITLE) + mint_sales)

    assert match.median_gbp == 410
