import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from quidflip.geography.distance import Position, calculate_bounding_box, calculate_distance_miles

uk_positions = st.builds(Position, st.floats(49.8, 61), st.floats(-8.7, 1.8))


def test_london_is_332_miles_from_edinburgh():
    london, edinburgh = Position(51.5074, -0.1278), Position(55.9533, -3.1883)

    assert calculate_distance_miles(london, edinburgh) == pytest.approx(331.6, abs=0.1)


@seed(1)
@given(uk_positions, uk_positions)
def test_bounding_box_holds_every_position_in_the_radius(centre, position):
    box = calculate_bounding_box(centre, calculate_distance_miles(centre, position) + 1e-6)

    assert box.min_lat <= position.lat <= box.max_lat
    assert box.min_lng <= position.lng <= box.max_lng
