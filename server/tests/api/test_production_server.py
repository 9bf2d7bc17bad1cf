"""Runs `quidflip serve` as an operator does, with a local SMTP server."""

import json
import re
import subprocess
import sys
from pathlib import Path

import httpx
import pytest

from quidflip.alerts.unsubscribe import UNSUBSCRIBE_PATH
from tests.api.operations import OPENAPI_DOCUMENT
from tests.support.responses import get_error
from tests.support.sign_in import EMAIL, extract_code, request_code, sign_in
from tests.support.smtp_server import LOOPBACK_HOST, find_free_port, run_smtp_server

COMMAND = [Path(sys.executable).with_name("quidflip"), "serve", "--port", "0"]


class ServerProcess:
    def __enter__(self):
        self._process = subprocess.Popen(
            COMMAND, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True
        )
        self.log = ""
        for line in self._process.stdout:
            self.log += line
            if match := re.search(r"running on (\S+)", line):
                self.client = httpx.Client(base_url=match[1], timeout=30)
                return self
        raise AssertionError(f"the server did not start:\n{self.log}")

    def __exit__(self, *_exception):
        self.client.close()
        self._process.terminate()
        self.log += self._process.communicate()[0]


@pytest.fixture(autouse=True)
def inbox(engine, database_url, monkeypatch):
    with run_smtp_server() as inbox:
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setenv("SECRET_KEY", "test-secret-key")
        monkeypatch.setenv("SMTP_HOST", LOOPBACK_HOST)
        monkeypatch.setenv("SMTP_PORT", str(inbox.port))
        monkeypatch.setenv("SMTP_SENDER", "hello@quidflip.example")
        monkeypatch.setenv("SMTP_SECURITY", "none")
        yield inbox


def test_server_has_only_the_documented_routes():
    with ServerProcess() as server:
        assert server.client.get("/openapi.json").json() == OPENAPI_DOCUMENT
        assert server.client.get("/docs").status_code == 404


def test_dev_login_and_receipt_grant_nothing(inbox):
    receipt = json.dumps(
        {"transactionId": "1", "productId": "plus_yearly", "purchasedAt": "2027-01-09T12:00:00Z"}
    )

    with ServerProcess() as server:
        client = server.client
        client.headers.update(sign_in(client, inbox, "plus@example.com"))
        response = client.post("/entitlements/verify", json={"receipt": receipt})

        assert get_error(response) == (403, "purchases_unavailable")
        assert client.get("/account").json()["entitlement"]["tier"] == "free"


def test_log_holds_no_code_token_email_or_location(inbox):
    with ServerProcess() as server:
        client = server.client
        client.headers.update(sign_in(client, inbox))
        client.put("/account/location", json={"postcode": "SW1A 1AA"})
        client.put("/account/location", json={"lat": 53.4808, "lng": -2.2426})
        client.put("/account/location", json={"lat": 48.8566, "lng": 2.3522})
        client.get("/deck")
        client.get(UNSUBSCRIBE_PATH, params={"token": "unsubscribe-token"})
        client.get(f"/unknown/{EMAIL}")
        inbox.recipient_reply = "550 No such user"
        request_code(client)

    token = client.headers["Authorization"].removeprefix("Bearer ")
    secrets = [extract_code(inbox.messages[0]), token, "unsubscribe-token", "example.com"]
    locations = ["SW1A", "53.4808", "48.8566"]
    assert "PUT /account/location 422" in server.log
    assert [value for value in secrets + locations if value in server.log] == []


def test_stopped_smtp_server_is_a_503(monkeypatch):
    monkeypatch.setenv("SMTP_PORT", str(find_free_port()))

    with ServerProcess() as server:
        assert get_error(request_code(server.client)) == (503, "mail_unavailable")


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_statuses"), [("", [200, 200]), ("192.0.2.1", [200, 429])]
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    monkeypatch, trusted_proxies, expected_statuses
):
    monkeypatch.setenv("TRUSTED_PROXIES", trusted_proxies)
    monkeypatch.setenv("REQUESTS_PER_ADDRESS_PER_MINUTE", "1")

    with ServerProcess() as server:
        statuses = [
            server.client.get("/health", headers={"X-Forwarded-For": address}).status_code
            for address in ("203.0.113.1", "203.0.113.2")
        ]

    assert statuses == expected_statuses


def test_empty_secret_key_stops_the_server_with_one_line(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "")

    result = subprocess.run(COMMAND, capture_output=True, text=True, timeout=60)

    assert (result.returncode, result.stderr) == (1, "error: SECRET_KEY is not set\n")
