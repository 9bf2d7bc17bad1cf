"""In each pair, neither title may be valued from sales of the other."""

import pytest

from tests.factories.matching import is_valued_from


def are_confused(title, other_title):
    return is_valued_from(title, other_title) or is_valued_from(other_title, title)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("iPhone 13", "iPhone 13 Pro"),
        ("iPhone 13", "iPhone 13 mini"),
        ("iPad Air 4", "iPad mini 4"),
        ("RTX 3060", "RTX 3060 Ti"),
        ("Nintendo Switch", "Nintendo Switch Lite"),
        ("Xbox Series X", "Xbox Series S"),
        ("Canon 5D Mark II body", "Canon 5D Mark III body"),
        ("DJI Mini 3", "DJI Mini 3 Pro"),
        ("Dyson V8 Animal", "Dyson V8 Absolute"),
        ("Bugaboo Fox 3", "Bugaboo Bee 3"),
        ("JBL Flip 5", "JBL Charge 5"),
        ("Fender Player Stratocaster", "Squier Stratocaster"),
        ("Sage Barista Express", "Sage Barista Express Impress"),
        ("LEGO Millennium Falcon 75192", "LEGO Millennium Falcon 75257"),
        ("Creality Ender 3", "Creality Ender 3 V2"),
        ("HP EliteBook 840 G3", "HP EliteBook 840 G8"),
        ("IKEA Malm desk", "IKEA Malm bed"),
    ],
)
def test_other_model_is_not_matched(title, other_title):
    assert not are_confused(title, other_title)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("iPhone 14 128GB", "iPhone 14 512GB"),
        ("PS5 disc", "PS5 digital"),
        ("Apple Watch Series 8 41mm", "Apple Watch Series 8 45mm"),
        ("MacBook Air 2020 i3", "MacBook Air 2020 M1"),
        ("Nikon D7500 body", "Nikon D7500 with 18-140mm lens"),
        ("DeWalt DCD796N", "DeWalt DCD796 with 2 batteries"),
        ("Canon EF 50mm f/1.8", "Canon EF 50mm f/1.4"),
        ("Sigma 56mm f/1.4 Sony", "Sigma 56mm f/1.4 for Fuji"),
        ("Technics SL-1210 MK2", "Pair of Technics SL-1210 MK2"),
        ("LEGO 10294 Titanic", "LEGO 10294 Titanic incomplete"),
    ],
)
def test_other_version_is_not_matched(title, other_title):
    assert not are_confused(title, other_title)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("Jordan 4 Black Cat", "Jordan 4 Military Black"),
        ("Black Jordan 4", "Jordan 4 Military Black"),
        ("New Balance 550 white green", "New Balance 550 white red"),
        ("Nike Dunk Low Panda", "Nike Dunk Low Panda GS"),
    ],
)
def test_other_colourway_or_size_range_is_not_matched(title, other_title):
    assert not are_confused(title, other_title)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("iPhone 14 128GB", "iPhone 14 case"),
        ("iPhone 14 128GB", "iPhone 14 and 15 cases"),
        ("Mac mini M2", "Keyboard for Mac mini M2"),
        ("PS5", "PS5 controller"),
        ("PS4", "PS4/5 headset"),
        ("Apple Watch Series 8 45mm", "Apple Watch Series 8 45mm strap"),
        ("Dyson V11 vacuum cleaner", "Dyson V11 vacuum cleaner battery"),
        ("LEGO 10294 Titanic", "Light kit for LEGO 10294 Titanic"),
        ("Bugaboo Fox 3 pram", "Bugaboo Fox 3 rain cover"),
        ("MacBook Air M1 8GB 256GB", "MacBook Air M1 8GB 256GB logic board"),
        ("AirPods Pro 2", "AirPods Pro 2 left earbud"),
    ],
)
def test_accessory_or_part_is_not_the_product(title, other_title):
    assert not are_confused(title, other_title)


@pytest.mark.parametrize(
    ("listing_title", "sale_title"),
    [
        ("iPhone 14 armband", "iPhone 14 128GB"),
        ("Stihl MS181 chainsaw sprocket", "Stihl MS181 chainsaw"),
        ("Xbox Series S 2TB Seagate", "Xbox Series S console"),
        ("Ping G425 driver, head only", "Ping G425 driver"),
        ("Shroud from RTX 3080", "RTX 3080"),
        ("Brickcraft LEGO 10294 vitrine", "LEGO 10294 Titanic"),
        ("Snoozeshade for Bugaboo Fox 3", "Bugaboo Fox 3"),
    ],
)
def test_accessory_that_no_vocabulary_file_lists_is_not_the_product(listing_title, sale_title):
    assert not is_valued_from(listing_title, sale_title)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("PS5", "FIFA 23 PS5"),
        ("PS5", "PS5 and PS4 games"),
        ("Nintendo Switch", "Nintendo Switch Sports"),
        ("FIFA 23 PS5", "FIFA 22 PS5"),
        ("FIFA 23 PS5", "FIFA 23 PS4"),
    ],
)
def test_game_is_neither_its_console_nor_another_game(title, other_title):
    assert not are_confused(title, other_title)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("RTX 4070", "Gaming PC RTX 4070"),
        ("RTX 4070", "Ryzen 7 7700 RTX 4070 32GB"),
        ("RTX 4060", "Lenovo Legion 5 RTX 4060"),
        ("Ryzen 5 5600", "Desktop computer Ryzen 5 5600"),
    ],
)
def test_computer_is_not_its_component(title, other_title):
    assert not are_confused(title, other_title)


def test_equal_model_number_of_another_maker_is_not_matched():
    assert not are_confused("Dyson V10", "LG V10")


@pytest.mark.parametrize(
    "title", ["Replica AirPods Max", "AirPods Max 1:1", "Headphones like AirPods Max"]
)
def test_imitation_is_not_the_product(title):
    assert not are_confused("AirPods Max", title)


def test_lens_of_another_maker_for_the_same_camera_is_not_matched():
    assert not are_confused("Nikon 85mm f/1.8", "Viltrox 85mm f/1.8 Nikon")
