import pytest
from sqlalchemy import event
from sqlmodel import select

from quidflip.auth.models import AuthSession, SignInCode
from quidflip.auth.pruning import prune_auth_records
from quidflip.rate_limits.models import RateLimitEvent
from tests.support.responses import get_error
from tests.support.sign_in import request_code, sign_in


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic c2FtOg=="])
def test_invalid_authorization_is_a_401(client, authorization):
    response = client.get("/account", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_session")


def test_token_is_stored_hashed(client, mailer, session):
    sign_in(client, mailer)
    token_hash = session.exec(select(AuthSession.token_hash)).one()

    response = client.get("/account", headers={"Authorization": f"Bearer {token_hash}"})

    assert response.status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_session_expires_after_ninety_days(client, mailer, clock, age_days, expected_status):
    headers = sign_in(client, mailer)
    clock.advance_time(days=age_days)

    assert client.get("/account", headers=headers).status_code == expected_status


def test_sign_out_revokes_only_its_own_session(client, mailer):
    phone_headers, tablet_headers = sign_in(client, mailer), sign_in(client, mailer)

    client.post("/auth/sign-out", headers=phone_headers).raise_for_status()

    assert client.get("/account", headers=phone_headers).status_code == 401
    assert client.get("/account", headers=tablet_headers).status_code == 200


def test_user_and_entitlement_load_in_one_query(app, client, mailer):
    headers = sign_in(client, mailer)
    executions = []
    event.listen(app.state.engine, "before_cursor_execute", lambda *args: executions.append(args))

    client.get("/account", headers=headers).raise_for_status()

    assert len(executions) == 1


def test_pruning_deletes_only_expired_records(client, mailer, session, clock):
    sign_in(client, mailer)
    request_code(client, "alex@example.com")
    clock.advance_time(days=88)
    live_headers = sign_in(client, mailer)
    clock.advance_time(days=2)

    prune_auth_records(session, clock.now)
    session.commit()

    assert session.exec(select(SignInCode)).all() == []
    assert session.exec(select(RateLimitEvent)).all() == []
    assert len(session.exec(select(AuthSession)).all()) == 1
    assert client.get("/account", headers=live_headers).status_code == 200
