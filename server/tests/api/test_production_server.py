"""Runs `quidflip serve` as an operator does, with a local SMTP server."""

import json
from contextlib import contextmanager

import httpx
import pytest

from quidflip.alerts.unsubscribe import UNSUBSCRIBE_PATH
from scripts.processes import ApiProcess, build_environment, find_free_port
from tests.api.operations import OPENAPI_DOCUMENT
from tests.support.responses import get_error
from tests.support.sign_in import EMAIL, extract_code, request_code, sign_in
from tests.support.smtp_server import run_smtp_server


@pytest.fixture
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "api.log"


@pytest.fixture
def run_server(engine, database_url, inbox, log_path):
    @contextmanager
    def open_client(**variables):
        environment = build_environment(database_url, inbox.port) | variables
        with (
            ApiProcess(environment, log_path) as process,
            httpx.Client(base_url=process.url, timeout=30, trust_env=False) as client,
        ):
            yield client

    return open_client


def test_server_has_only_the_documented_routes(run_server):
    with run_server() as client:
        assert client.get("/openapi.json").json() == OPENAPI_DOCUMENT
        assert client.get("/docs").status_code == 404


def test_dev_login_and_receipt_grant_nothing(run_server, inbox):
    receipt = json.dumps(
        {"transactionId": "1", "productId": "plus_yearly", "purchasedAt": "2027-01-09T12:00:00Z"}
    )

    with run_server() as client:
        client.headers.update(sign_in(client, inbox, "plus@example.com"))
        response = client.post("/entitlements/verify", json={"receipt": receipt})

        assert get_error(response) == (403, "purchases_unavailable")
        assert client.get("/account").json()["entitlement"]["tier"] == "free"


def test_log_holds_no_code_token_email_or_location(run_server, inbox, log_path):
    with run_server() as client:
        client.headers.update(sign_in(client, inbox))
        client.put("/account/location", json={"postcode": "SW1A 1AA"})
        client.put("/account/location", json={"lat": 53.4808, "lng": -2.2426})
        client.put("/account/location", json={"lat": 48.8566, "lng": 2.3522})
        client.get("/deck")
        client.get(UNSUBSCRIBE_PATH, params={"token": "unsubscribe-token"})
        client.get(f"/unknown/{EMAIL}")
        inbox.recipient_reply = "550 No such user"
        request_code(client)

    log = log_path.read_text()
    token = client.headers["Authorization"].removeprefix("Bearer ")
    secrets = [extract_code(inbox.messages[0]), token, "unsubscribe-token", "example.com"]
    locations = ["SW1A", "53.4808", "48.8566"]
    assert "PUT /account/location 422" in log
    assert [value for value in secrets + locations if value in log] == []


def test_stopped_smtp_server_is_a_503(run_server):
    with run_server(SMTP_PORT=str(find_free_port())) as client:
        assert get_error(request_code(client)) == (503, "mail_unavailable")


@pytest.mark.parametrize(("trusted_proxies", "expected_status"), [("", 200), ("192.0.2.1", 429)])
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    run_server, trusted_proxies, expected_status
):
    # The start-up health check uses the loopback address's one request.
    with run_server(TRUSTED_PROXIES=trusted_proxies, REQUESTS_PER_ADDRESS_PER_MINUTE="1") as client:
        response = client.get("/health", headers={"X-Forwarded-For": "203.0.113.1"})

    assert response.status_code == expected_status
