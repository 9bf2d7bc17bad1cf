from hypothesis import given, settings
from hypothesis import strategies as st

from quidflip.geography.distance import Position, calculate_distance_miles
from quidflip.refresh.scopes import ScopeKey, build_scope_keys


@settings(derandomize=True, max_examples=500, deadline=None)
@given(st.floats(49.8, 60.9), st.floats(-8.7, 1.8), st.integers(1, 100))
def test_widest_scope_covers_the_whole_circle(lat, lng, radius_miles):
    key = max(build_scope_keys(lat, lng, radius_miles, None), key=lambda key: key.radius_miles)

    offset_miles = calculate_distance_miles(Position(lat, lng), Position(key.lat, key.lng))

    assert offset_miles + radius_miles <= key.radius_miles


def test_scope_holds_a_grid_point_instead_of_the_position():
    assert build_scope_keys(51.50101, -0.14159, 10, None) == {ScopeKey(51.5, -0.15, 15, None)}


def test_queries_that_differ_in_case_and_spacing_share_a_scope():
    assert build_scope_keys(51.5, 0, 5, "LEGO  Technic") == build_scope_keys(
        51.5, 0, 10, "lego technic"
    )


def test_whole_uk_also_refreshes_the_nearest_area():
    assert build_scope_keys(51.50101, -0.14159, None, "ps5") == {
        ScopeKey(54.5, -3.5, None, "ps5"),
        ScopeKey(51.5, -0.15, 15, "ps5"),
    }
