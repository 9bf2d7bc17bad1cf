from itertools import chain
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from quidflip.database import create_database_engine, set_statement_timeout
from quidflip.errors import QuidflipError
from quidflip.main import create_app
from tests.support.responses import get_error
from tests.support.sign_in import request_code

API_DOCUMENTATION_PATH = Path(__file__).parents[3] / "docs" / "api.md"


def test_unknown_path_is_not_found(client):
    assert client.get("/unknown").json() == {"code": "not_found", "detail": "Not Found"}


def test_wrong_method_lists_the_allowed_ones(client):
    response = client.put("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


def test_validation_error_names_each_field(client):
    assert client.post("/auth/verify", json={"code": 1}).json() == {
        "code": "invalid_request",
        "detail": "body.email: Field required; body.code: Input should be a valid string",
    }


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b'{"email": "\xff"}', b"[" * 50_000, b"9" * 50_000],
    ids=["empty", "truncated", "array", "not UTF-8", "deeply nested", "long number"],
)
def test_malformed_body_is_an_invalid_request(client, body):
    response = client.post("/auth/code", content=body, headers={"Content-Type": "application/json"})

    assert response.is_client_error
    assert response.json()["code"] == "invalid_request"


def test_unexpected_error_reveals_nothing(app, mailer):
    mailer.error = RuntimeError("internal state")

    with TestClient(app, raise_server_exceptions=False) as client:
        response = request_code(client)

    assert get_error(response) == (500, "internal_error")
    assert "internal state" not in response.text


def test_unreachable_database_is_a_503(settings, adapters, tmp_path):
    settings.database_url = f"postgresql:///quidflip?host={tmp_path}"

    with TestClient(create_app(settings, adapters)) as client:
        responses = [client.get("/health"), request_code(client)]

    assert set(map(get_error, responses)) == {(503, "database_unavailable")}


def test_closed_pool_connection_is_replaced(app, client, session):
    with app.state.engine.connect() as connection:
        backend_pid = connection.scalar(text("SELECT pg_backend_pid()"))

    session.scalar(text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": backend_pid})

    assert client.get("/health").json() == {"status": "ok"}


def test_statement_timeout_survives_a_rollback(database_url):
    engine = create_database_engine(database_url)
    set_statement_timeout(engine, 500)

    with engine.connect() as connection, pytest.raises(OperationalError, match="timeout"):
        connection.execute(text("SELECT 1"))
        connection.rollback()
        connection.execute(text("SELECT pg_sleep(60)"))
    engine.dispose()


def list_error_types(base_type):
    return [base_type, *chain.from_iterable(map(list_error_types, base_type.__subclasses__()))]


def test_every_error_code_is_documented():
    codes = {vars(error_type).get("code") for error_type in list_error_types(QuidflipError)}
    documentation = API_DOCUMENTATION_PATH.read_text()

    assert {code for code in codes if code and f"`{code}`" not in documentation} == set()
