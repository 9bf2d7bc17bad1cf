import pytest
from fastapi.testclient import TestClient

from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (128 * 1024 + 1)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"requests_per_address_per_minute": 1})


def get_health_status(app, address):
    return TestClient(app, client=(address, 50000)).get("/health").status_code


def test_oversized_body_is_refused(client):
    response = client.post("/auth/code", content=OVERSIZED_BODY, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_oversized_chunked_body_is_refused(client):
    response = client.post("/auth/code", content=iter([OVERSIZED_BODY]), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_request_beyond_the_rate_states_the_wait(client):
    client.get("/health")

    response = client.get("/health")

    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("203.0.113.1", "203.0.113.2", 200),
        ("::ffff:203.0.113.1", "::ffff:203.0.113.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_rate_is_counted_per_ipv4_address_or_ipv6_network(
    app, first_address, second_address, expected_status
):
    get_health_status(app, first_address)

    assert get_health_status(app, second_address) == expected_status
