import pytest

from quidflip.matching.listing_text import is_not_for_sale

NON_SALES = {
    "wanted": ("Rowing machine", "Trying to get hold of one before spring."),
    "question to readers": ("Kiln", "Cheeky, but has anybody got one?"),
    "buyer": ("Medals", "Free valuations, paid on the spot."),
    "swap": ("Banjo", "I will only trade this."),
    "swap in slang": ("BMX", "wot u got to swop"),
    "hire": ("Gazebo", "£40 for the weekend with a returnable deposit."),
    "service in the title": ("Gutter cleaning", ""),
    "service with a cue": ("Lawnmower blades sharpened", "Drop it off any morning."),
    "theft notice": ("Blue tandem", "Reward for any information."),
    "sold": ("Kayak", "Collected yesterday."),
    "reserved": ("Kayak", "Currently spoken for."),
}

SALES = {
    "seller's past wish": ("Kiln", "My partner wanted it and never fired it."),
    "seller's next purchase": ("Kayak", "I want to buy a canoe, so this is going."),
    "sales patter": ("Banjo", "First to hear it will buy."),
    "optional swap": ("Banjo (might swap)", ""),
    "cost of hiring": ("Rotavator", "Beats hiring it every spring."),
    "delivery": ("Wardrobe", "Message me for a quote on delivery."),
    "purpose in the title": ("Steamer for oven cleaning", ""),
    "other item sold": ("Roof bars", "I have sold the car."),
}


@pytest.mark.parametrize("kind", NON_SALES)
def test_ad_without_an_item_on_offer_is_not_for_sale(kind):
    assert is_not_for_sale(*NON_SALES[kind])


@pytest.mark.parametrize("kind", SALES)
def test_ad_with_similar_wording_is_for_sale(kind):
    assert not is_not_for_sale(*SALES[kind])
