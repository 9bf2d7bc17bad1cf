import pytest

from quidflip.geography.boundary import is_in_uk
from quidflip.geography.distance import Position

UK_POSITIONS = {
    "Belfast": Position(54.5973, -5.9301),
    "Derry": Position(54.9966, -7.3086),
    "Newry": Position(54.1751, -6.3402),
    "Lerwick": Position(60.1546, -1.1494),
    "Isles of Scilly": Position(49.9146, -6.3153),
    "Dover": Position(51.1279, 1.3134),
}
FOREIGN_POSITIONS = {
    "Dublin": Position(53.3498, -6.2603),
    "Dundalk": Position(54.0037, -6.4023),
    "Letterkenny": Position(54.9503, -7.7342),
    "Douglas": Position(54.1523, -4.4861),
    "St Helier": Position(49.1868, -2.1070),
    "St Peter Port": Position(49.4555, -2.5368),
    "Boulogne": Position(50.7264, 1.6147),
    "North Sea": Position(56.0, 2.0),
}


@pytest.mark.parametrize("name", UK_POSITIONS)
def test_position_is_in_the_uk(name):
    assert is_in_uk(UK_POSITIONS[name])


@pytest.mark.parametrize("name", FOREIGN_POSITIONS)
def test_position_is_outside_the_uk(name):
    assert not is_in_uk(FOREIGN_POSITIONS[name])
