import pytest

from tests.factories.matching import is_valued_from


@pytest.mark.parametrize(
    "title",
    [
        "PS5 disc",
        "Nintendo Switch",
        "iPad Air 4 64GB",
        "Dyson Airwrap",
        "IKEA Kallax",
        "Oak dining table",
        "Le Creuset 24cm casserole",
        "Makita BL1850B battery",
        "Hollow Knight Switch",
        "Barbour Bedale jacket",
    ],
)
def test_title_matches_sales_with_the_same_title(title):
    assert is_valued_from(title, title)


@pytest.mark.parametrize(
    ("listing_title", "sale_title"),
    [
        ("i phone14 pro max 256 gb", "Apple iPhone 14 Pro Max 256GB"),
        ("PS 5", "Sony PlayStation 5 console"),
        ("3080ti", "Zotac GeForce RTX 3080 Ti 12GB"),
        ("Galaxy S23+", "Samsung S23 Plus 256GB"),
        ("Fuji X-T4", "Fujifilm XT4 body"),
        ("Sony a7 mk3 body", "Sony Alpha A7III camera body"),
        ("Sennheiser HD600", "Sennheiser HD 600 headphones"),
        ("Makita DHP 482 bare unit", "Makita DHP482Z combi drill"),
        ("Bugaboo Fox3", "Bugaboo Fox 3 pushchair"),
        ("air pods pro 2", "Apple AirPods Pro (2nd Generation)"),
        ("Bose QC35 II", "Bose QuietComfort 35 Series 2"),
        ("GTA V PS4", "Grand Theft Auto 5 (PlayStation 4)"),
        ("Olympus Mju II", "Olympus mju 2 35mm camera"),
        ("iPad ninth generation", "Apple iPad 9th Gen"),
        ("Canon 24-70 2.8 L mk ii", "Canon EF 24-70mm f/2.8L II USM lens"),
        ("Sony A7 4 camera", "Sony ILCE-7M4 camera"),
        ("Spiderman 2 PS5", "Marvel's Spider-Man 2 (PlayStation 5)"),
        ("DeWalt 796 bare", "DeWalt DCD796N drill"),
        ("Kärcher K7", "Karcher K7 pressure washer"),
    ],
)
def test_ways_of_typing_a_name_match(listing_title, sale_title):
    assert is_valued_from(listing_title, sale_title)


@pytest.mark.parametrize(
    ("listing_title", "sale_title"),
    [
        ("Nintedo Switch OLED", "Nintendo Switch OLED console"),
        ("ipohne 14 128gb", "iPhone 14 128GB"),
        ("Milwakee M18 FID2", "Milwaukee M18 FID2 impact driver"),
    ],
)
def test_misspelt_maker_matches(listing_title, sale_title):
    assert is_valued_from(listing_title, sale_title)


def test_sales_talk_is_ignored():
    title = "BARGAIN!! Dyson V11, excellent condition, collection only £150 ono"

    assert is_valued_from(title, "Dyson V11 cordless vacuum")


@pytest.mark.parametrize(
    ("listing_title", "sale_title"),
    [
        ("Mac mini M2 with keyboard", "Apple Mac mini M2 2023"),
        ("PS5 + 2 controllers and 3 games", "PS5 console"),
        ("PS4 Pro 1TB, controller, headset", "PlayStation 4 Pro 1TB"),
        ("Pixel 7 128GB unlocked new battery", "Google Pixel 7 128GB"),
        ("Surface Pro 8 256GB SSD", "Microsoft Surface Pro 8 256GB"),
        ("Seiko SKX009 blue dial rubber strap", "Seiko SKX009 watch"),
        ("Canon 250D 18-55mm lens kit", "Canon EOS 250D camera with 18-55mm lens"),
    ],
)
def test_extras_do_not_change_the_product(listing_title, sale_title):
    assert is_valued_from(listing_title, sale_title)


@pytest.mark.parametrize(
    ("listing_title", "sale_title"),
    [
        ("Icom IC-7300 transceiver", "ICOM IC7300 HF transceiver, boxed"),
        ("Leatherman Wave+", "Leatherman Wave Plus multi tool with sheath"),
        ("Coravin Model 6", "Coravin 6 wine preserver"),
        ("Axminster AW1416 lathe", "Axminster AW1416 woodturning lathe"),
    ],
)
def test_product_that_no_vocabulary_file_lists_matches(listing_title, sale_title):
    assert is_valued_from(listing_title, sale_title)


def test_set_name_matches_sales_that_add_the_set_number():
    assert is_valued_from("Lego Hogwarts Castle", "LEGO Hogwarts Castle 71043")


def test_colourway_name_matches_a_fuller_description():
    assert is_valued_from("Nike Dunk Low Panda size 9", "Nike Dunk Low Panda black white UK 10")


def test_style_code_matches_without_the_colourway_name():
    assert is_valued_from("Nike Dunk Low DD1391-100", "Nike Dunk Low Panda DD1391 100")
