from collections import Counter

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from quidflip.accounts.models import User
from quidflip.main import create_app
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error
from tests.support.sign_in import build_wrong_code, receive_code, request_code, sign_in, verify_code


@pytest.fixture
def second_server(engine, settings, adapters):
    """A client of a separate app, which shares only the database, as another process would."""
    with TestClient(create_app(settings, adapters)) as client:
        yield client


def guess_wrongly(client, code, guess_count):
    for _ in range(guess_count):
        assert get_error(verify_code(client, build_wrong_code(code))) == (400, "invalid_code")


def exhaust_daily_failures(client, mailer, clock):
    for _ in range(5):
        clock.advance_time(hours=1)
        code = receive_code(client, mailer)
        guess_wrongly(client, code, 4)
    return code


def test_fifth_attempt_can_succeed(client, mailer):
    code = receive_code(client, mailer)
    guess_wrongly(client, code, 4)

    assert verify_code(client, code).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_right_code(client, mailer):
    code = receive_code(client, mailer)
    guess_wrongly(client, code, 5)

    assert get_error(verify_code(client, code)) == (400, "too_many_attempts")


def test_new_code_has_new_attempts(client, mailer, clock):
    guess_wrongly(client, receive_code(client, mailer), 5)
    clock.advance_time(seconds=60)

    assert verify_code(client, receive_code(client, mailer)).status_code == 200


def test_resend_within_a_minute_states_the_wait(client, clock):
    request_code(client)
    clock.advance_time(seconds=18)

    response = request_code(client)

    assert get_error(response) == (429, "resend_cooldown")
    assert response.headers["Retry-After"] == "42"


def test_sign_in_clears_the_cooldown(client, mailer):
    sign_in(client, mailer)

    assert request_code(client).status_code == 204


def test_sixth_code_waits_until_the_first_is_an_hour_old(client, clock):
    for _ in range(5):
        request_code(client).raise_for_status()
        clock.advance_time(minutes=10)

    response = request_code(client)
    clock.advance_time(minutes=10)

    assert get_error(response) == (429, "too_many_codes")
    assert response.headers["Retry-After"] == "600"
    assert request_code(client).status_code == 204


def test_twenty_failures_block_the_email(client, mailer, clock):
    code = exhaust_daily_failures(client, mailer, clock)

    assert get_error(verify_code(client, code)) == (429, "too_many_failures")
    assert get_error(request_code(client)) == (429, "too_many_failures")


def test_failures_expire_after_a_day(client, mailer, clock):
    exhaust_daily_failures(client, mailer, clock)
    clock.advance_time(days=1)

    assert verify_code(client, receive_code(client, mailer)).status_code == 200


def test_address_limit_spans_emails_and_servers(client, second_server, settings):
    settings.sign_in_requests_per_address_per_hour = 2
    request_code(client, "first@example.com")
    verify_code(client, "000000", "second@example.com")

    assert get_error(request_code(second_server, "third@example.com")) == (429, "rate_limited")


def test_address_limit_spares_other_addresses(app, client, settings):
    settings.sign_in_requests_per_address_per_hour = 1
    request_code(client, "first@example.com")

    other_client = TestClient(app, client=("203.0.113.7", 50000))

    assert request_code(other_client, "second@example.com").status_code == 204


def test_simultaneous_guesses_get_five_attempts(client, second_server, mailer):
    wrong_code = build_wrong_code(receive_code(client, mailer))

    responses = run_concurrently(
        lambda server: verify_code(server, wrong_code), [client, second_server] * 10
    )

    assert Counter(response.json()["code"] for response in responses) == {
        "invalid_code": 5,
        "too_many_attempts": 15,
    }


def test_simultaneous_requests_send_one_code(client, second_server, mailer):
    responses = run_concurrently(request_code, [client, second_server] * 10)

    assert Counter(response.status_code for response in responses) == {204: 1, 429: 19}
    assert len(mailer.messages) == 1


def test_simultaneous_first_sign_ins_make_one_user(client, second_server, mailer, session):
    code = receive_code(client, mailer)

    responses = run_concurrently(lambda server: verify_code(server, code), [client, second_server])

    assert sorted(response.status_code for response in responses) == [200, 400]
    assert len(session.exec(select(User)).all()) == 1
