import pytest

from tests.factories.accounts import create_auth_headers, create_user
from tests.support.responses import get_error


@pytest.fixture(autouse=True)
def sign_in_client(client, session):
    client.headers.update(create_auth_headers(session, create_user(session, position=None)))


def get_location(client):
    return client.get("/account").json()["location"]


def test_postcode_is_normalised_and_geocoded(client):
    client.put("/account/location", json={"postcode": "sw1a1aa"})

    assert get_location(client) == {
        "lat": pytest.approx(51.501, abs=0.01),
        "lng": pytest.approx(-0.1416, abs=0.01),
        "postcode": "SW1A 1AA",
        "source": "postcode",
    }


def test_device_position_replaces_the_postcode(client):
    client.put("/account/location", json={"postcode": "SW1A 1AA"})

    client.put("/account/location", json={"lat": 53.48, "lng": -2.24})

    assert get_location(client) == {
        "lat": 53.48,
        "lng": -2.24,
        "postcode": None,
        "source": "device",
    }


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"lat": 53.3498, "lng": -6.2603}, "outside_uk"),
        ({"lat": 90, "lng": 180}, "outside_uk"),
        ({"postcode": "JE2 3AB"}, "outside_uk"),
        ({"postcode": "London"}, "invalid_postcode"),
        ({"postcode": "SW77 1AA"}, "unknown_postcode"),
        ({"lat": 91, "lng": 0}, "invalid_request"),
        ({"lat": 51.5}, "invalid_request"),
        ({"lat": 51.5, "lng": -0.1, "postcode": "M1 1AE"}, "invalid_request"),
        ({}, "invalid_request"),
    ],
)
def test_refused_location_keeps_the_stored_one(client, body, expected_code):
    client.put("/account/location", json={"postcode": "SW1A 1AA"})

    response = client.put("/account/location", json=body)

    assert get_error(response) == (422, expected_code)
    assert get_location(client)["postcode"] == "SW1A 1AA"


@pytest.mark.parametrize(
    ("radius_miles", "expected_radius_miles"), [(0, 10), (1, 1), (100, 100), (101, 10)]
)
def test_default_radius_is_from_1_to_100_miles(client, radius_miles, expected_radius_miles):
    client.patch("/account", json={"defaultRadiusMiles": radius_miles})

    assert client.get("/account").json()["defaultRadiusMiles"] == expected_radius_miles
