import pytest

from quidflip.matching.listing_text import is_not_for_sale


@pytest.mark.parametrize(
    ("title", "description"),
    [
        ("PS5", "Empty box"),
        ("PS5", "BOX ONLY!! Good for a prank"),
        ("PS5", "Box only, no console"),
        ("PS5", "No console included."),
        ("PS5", "The console is not included"),
        ("PS5", "Please note this is just the box."),
        ("iPhone 13", "You are buying an empty iPhone box"),
        ("iPhone 13", "This listing is for the box only"),
        ("iPhone 13", "Does not include the phone."),
        ("iPhone 13", "Dummy phone, ideal for a shop window"),
        ("iPhone 13", "Non-working display model"),
        ("Rolex Submariner", "It's a high quality replica"),
        ("AirPods Pro 2", "These are fake but sound good"),
    ],
)
def test_box_or_replica_in_the_description_is_not_for_sale(title, description):
    assert is_not_for_sale(title, description)


@pytest.mark.parametrize(
    ("title", "description"),
    [
        ("iPhone 13", "Comes with box only, no charger"),
        ("iPhone 13", "Phone and box only"),
        ("iPhone 13", "Box only, no charger."),
        ("iPhone 13", "Includes: original box only"),
        ("iPhone 13", "I still have the empty box"),
        ("iPhone 13", "Only the box is damaged"),
        ("iPhone 13", "Box only opened to check the colour"),
        ("PS5", "This is not an empty box"),
        ("PS5", "TV not included"),
        ("PS5 controller", "No console included"),
        ("FIFA 23 PS5", "Console not included"),
        ("Omega Seamaster", "Box only, no papers"),
        ("Omega Seamaster", "Genuine, not a replica"),
        ("AirPods Pro 2", "Refund if they are fake. Beware of fakes"),
        ("IKEA Poang", "It is imitation leather"),
    ],
)
def test_other_mention_of_a_box_or_replica_is_for_sale(title, description):
    assert not is_not_for_sale(title, description)
