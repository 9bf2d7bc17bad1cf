import pytest

from quidflip.matching.products import build_product_key
from quidflip.matching.results import ExclusionReason, Match, NoMatch
from tests.factories.matching import build_sales, is_valued_from, match_title


def build_single_sales(titles, price_gbp=300):
    return [sale for title in titles for sale in build_sales(title, [price_gbp])]


@pytest.mark.parametrize(
    ("title", "sale_titles"),
    [
        ("Focal CM5", ["Focal CM5 S2 speakers", "Focal CM5 S2 black", "Focal CM5 S2 boxed"]),
        ("Korg MS20", ["Korg MS20 Legacy synth", "Korg MS20 Legacy", "Korg MS20 Legacy black"]),
        (
            "Lego manor",
            ["LEGO Wayne Manor 76999", "Lego 76999 Wayne Manor", "Lego Wayne Manor 76999 used"],
        ),
        (
            "Jordan 3 court green",
            ["Jordan 3 Court Purple", "Air Jordan 3 Court Purple", "Jordan 3 Court Purple boxed"],
        ),
        (
            "Sigma 35mm f1.4 Sony A mount",
            ["Sigma 35mm f1.4 for Sony E-mount", "Sigma 35mm f1.4 Sony", "Sigma 35mm f1.4 lens"],
        ),
        (
            "Sous vide circulator",
            [
                "Anova sous vide circulator",
                "Inkbird sous vide circulator",
                "Wancle sous vide circulator",
            ],
        ),
        (
            "Novation Circuit",
            ["Novation Circuit Tracks", "Novation Circuit Tracks boxed", "Novation Circuit Rhythm"],
        ),
    ],
)
def test_sales_of_another_version_make_no_card(title, sale_titles):
    assert isinstance(match_title(title, build_single_sales(sale_titles)), NoMatch)


@pytest.mark.parametrize(
    ("title", "sale_titles"),
    [
        (
            "Lego colosseum",
            ["LEGO 10276 Colosseum", "Lego Colosseum 10276", "Lego Roman Colosseum 10276"],
        ),
        (
            "Novation Peak",
            ["Novation Peak polyphonic", "Novation Peak module", "Novation Peak wavetable"],
        ),
        (
            "KEF Q350 speakers",
            ["KEF Q350 speakers", "Pair of KEF Q350", "KEF Q350 speakers (pair)"],
        ),
    ],
)
def test_sales_that_add_only_description_make_a_card(title, sale_titles):
    assert isinstance(match_title(title, build_single_sales(sale_titles)), Match)


def test_pairs_at_twice_the_price_do_not_value_one_item():
    sales = build_sales("Genelec 8030C", [300]) + build_sales("Genelec 8030C pair", [590, 600, 610])

    assert isinstance(match_title("Genelec 8030C", sales), NoMatch)


def test_word_of_a_far_cheaper_sale_makes_no_card():
    titles = ["Uppababy Cruz V2 pram", "Uppababy Cruz V2 Gregory", "Uppababy Cruz V2"]
    sales = build_single_sales(titles) + build_sales("Uppababy Cruz V2 ridealong", [40])

    assert isinstance(match_title("Uppababy Cruz V2 ridealong", sales), NoMatch)


def test_trailing_word_is_found_before_sales_talk():
    assert not is_valued_from("Stihl MS250 chainsaw sprocket, genuine", "Stihl MS250 chainsaw")


def test_expensive_sale_with_a_word_of_its_own_is_excluded():
    sales = build_sales("Xbox Series X console") + build_sales("Xbox Series X Halo console", [450])

    match = match_title("Xbox Series X", sales)

    assert match.exclusion_counts == {ExclusionReason.OTHER_VARIANT: 1}


def test_restored_sale_is_not_counted_as_excluded():
    sales = [
        *build_sales("Seiko SRPD55 watch", [150, 155]),
        *build_sales("Seiko SRPD55 watch sealed", [220]),
        *build_sales("Seiko SRPD55 steel bracelet", [152]),
    ]

    match = match_title("Seiko SRPD55", sales)

    assert match.exclusion_counts == {ExclusionReason.SEALED: 1}


def test_small_sample_takes_no_sale_with_another_detail():
    sales = build_sales("Pixel 8 128GB", [300, 305]) + build_sales("Pixel 8 256GB")

    assert isinstance(match_title("Pixel 8 128GB", sales), NoMatch)


@pytest.mark.parametrize(
    ("title", "sale_title"),
    [
        ("Korg wave state", "Korg Wavestate"),
        ("Gaggia acaddemia", "Gaggia Academia"),
    ],
)
def test_unlisted_name_is_respelt(title, sale_title):
    assert is_valued_from(title, sale_title)


def test_titles_with_different_respellings_have_different_keys():
    assert build_product_key("Korg wave state") != build_product_key("Korg wave, state")
